import { getNextKey } from '../tokens';
import { MATTER_NOUNS } from '../wordLists/connectors';
import { PREPOSITIONS } from '../wordLists/grammarWords';
import { LINK_WORDS } from '../wordLists/nameWords';
import { isConnector } from './layout';
import { isNarrativeOpener, isOrdinaryWord } from './wordClasses';

const MAX_NAME_WORD_COUNT = 5;
const NAME_PREPOSITIONS = ['on', 'for', 'to', 'under'];

function isNameEnd(tokens, index, isFieldToken) {
  const { key } = tokens[index];
  return (
    isFieldToken[index] ||
    isNarrativeOpener(tokens[index]) ||
    MATTER_NOUNS.has(key) ||
    (PREPOSITIONS.has(key) && !['v', 'vs', 'versus', 'of'].includes(key))
  );
}

/** Reads the words at start that could be a name, or returns null when they run on like a sentence. */
function readName(tokens, start, isFieldToken) {
  let end = start;
  while (
    end < tokens.length &&
    !isNameEnd(tokens, end, isFieldToken) &&
    (end === start || !tokens[end].followsPause)
  ) {
    end += 1;
    if (end - start > MAX_NAME_WORD_COUNT) {
      return null;
    }
  }
  while (end > start && isConnector(tokens, end - 1)) {
    end -= 1;
  }
  const hasMatterNoun = MATTER_NOUNS.has(getNextKey(tokens, end));
  const nameEnd = hasMatterNoun ? end + 1 : end;
  return end > start
    ? {
        start,
        end,
        hasMatterNoun,
        precedesField: nameEnd === tokens.length || isFieldToken[nameEnd],
        isDistinctive: tokens
          .slice(start, end)
          .some(({ key }) => !isOrdinaryWord(key) && !LINK_WORDS.has(key)),
      }
    : null;
}

/**
 * Finds the words that stand where a project is named: after "2 hours on",
 * before "matter", or alone between fields while the narrative is elsewhere.
 * @returns {{ start, end, isDistinctive, hasMatterNoun, precedesField } | null}
 */
export function findUnknownName(tokens, isFieldToken) {
  const wordCount = tokens.filter(
    (_, index) => !isFieldToken[index] && !isConnector(tokens, index),
  ).length;
  let followsField = true;
  let hasPreposition = false;
  for (let index = 0; index < tokens.length; index += 1) {
    if (isFieldToken[index]) {
      followsField = true;
      hasPreposition = false;
    } else if (isConnector(tokens, index)) {
      hasPreposition ||= NAME_PREPOSITIONS.includes(tokens[index].key);
    } else {
      const name =
        (followsField || hasPreposition) &&
        readName(tokens, index, isFieldToken);
      const isNamePosition = followsField
        ? hasPreposition ||
          name?.hasMatterNoun ||
          (name?.precedesField && wordCount > name.end - name.start)
        : name?.hasMatterNoun || (name?.isDistinctive && name.precedesField);
      if (name && isNamePosition) {
        return {
          ...name,
          followsField,
          hasNarrative: wordCount > name.end - name.start,
        };
      }
      followsField = false;
      hasPreposition = false;
    }
  }
  return null;
}
