import { getWordKey } from '../../names/nameKeys';
import { skipPhraseBackward } from '../../phrases';
import { getNextKey } from '../../tokens';
import { MATTER_NOUNS, NAME_LABELS } from '../../wordLists/connectors';
import { PREPOSITIONS } from '../../wordLists/grammarWords';
import { isConnector } from '../layout';
import { markMentions } from '../tokenRanges';
import { isNarrativeOpener, isOrdinaryWord } from '../wordClasses';

const MAX_NAME_WORD_COUNT = 5;
const NAME_PREPOSITIONS = ['on', 'for', 'to', 'under'];

function isNameEnd(token) {
  const isLink = ['v', 'of'].includes(getWordKey(token));
  return (
    isNarrativeOpener(token) ||
    MATTER_NOUNS.has(token.key) ||
    (PREPOSITIONS.has(token.key) && !isLink)
  );
}

/** Returns true at "9999" in "matter number 9999". */
function isMatterNumber(tokens, start) {
  const labelStart = skipPhraseBackward(tokens, start, NAME_LABELS);
  return tokens[labelStart].key === 'matter' && /^\d/.test(tokens[start].key);
}

/** Reads the words at start that could be a name, or returns null when they run on like a sentence. */
function readName(tokens, start, isFieldToken) {
  let end = start;
  while (
    end < tokens.length &&
    !isFieldToken[end] &&
    !isNameEnd(tokens[end]) &&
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
  const outerEnd = hasMatterNoun ? end + 1 : end;
  return end > start
    ? {
        start,
        end,
        isLabeled: hasMatterNoun || isMatterNumber(tokens, start),
        precedesField: outerEnd === tokens.length || isFieldToken[outerEnd],
        isDistinctive: !tokens
          .slice(start, end)
          .every(({ key }) => isOrdinaryWord(key)),
      }
    : null;
}

function isNamingPosition(name) {
  if (name.isLabeled) {
    return true;
  }
  return name.followsField
    ? name.hasPreposition || (name.precedesField && name.hasNarrative)
    : name.isDistinctive && name.precedesField;
}

/**
 * Finds the words that stand where a project is named: after "2 hours on",
 * next to "matter", or alone between fields while the narrative is elsewhere.
 * knownNames are the names of the entry that count as fields.
 * @returns {{ start, end, isDistinctive, isLabeled, hasPreposition, followsField, precedesField, hasNarrative } | null}
 */
export function findUnknownName({ tokens, otherMentions }, knownNames) {
  // A date inside the narrative is no field boundary.
  const isFieldToken = markMentions(tokens, [
    ...otherMentions.filter(mention => mention.isCertain !== false),
    ...knownNames.filter(name => name.isNamed),
  ]);
  const wordCount = tokens.filter(
    (_, index) => !isFieldToken[index] && !isConnector(tokens, index),
  ).length;
  let followsField = true;
  let hasPreposition = false;
  for (let index = 0; index < tokens.length; index += 1) {
    if (!isFieldToken[index] && isConnector(tokens, index)) {
      hasPreposition ||= NAME_PREPOSITIONS.includes(tokens[index].key);
      continue;
    }
    const words =
      (followsField || hasPreposition) && readName(tokens, index, isFieldToken);
    const name = words && {
      ...words,
      followsField,
      hasPreposition,
      hasNarrative: wordCount > words.end - words.start,
    };
    if (name && isNamingPosition(name)) {
      return name;
    }
    followsField = isFieldToken[index];
    hasPreposition = false;
  }
  return null;
}
