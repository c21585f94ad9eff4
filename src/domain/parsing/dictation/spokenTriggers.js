import last from 'lodash-es/last';
import { getNameKey } from '../../text/normalizeText';
import { isPrefixPosition } from '../../triggerWords/findTriggerWords';
import { skipPhrase } from '../phrases';
import { PREPOSITIONS, TRIGGER_PREFIXES } from '../wordLists/grammarWords';

const MAX_SPELLED_TOKEN_COUNT = 8;

/** Returns the one token that stands for a trigger word. Its key matches no word. */
export function createTriggerToken(firstToken, { start, end, triggerWord }) {
  return { ...firstToken, key: ';', start, end, triggerWord };
}

export function getFinalWord({ expansion = '' }) {
  return last(expansion.split(' '));
}

/** Reads the longest trigger word at start, whole or spelled out ("T C"). */
function readTriggerWord(tokens, start, triggerWordsByKey) {
  const maxEnd = Math.min(tokens.length, start + MAX_SPELLED_TOKEN_COUNT);
  let match = null;
  let word = '';
  for (let end = start + 1; end <= maxEnd; end += 1) {
    const { text, gap, isJoined } = tokens[end - 1];
    word += (isJoined && word ? gap : '') + getNameKey(text).replace(/\./g, '');
    const triggerWord = triggerWordsByKey.get(word);
    if (triggerWord && !tokens[end]?.isJoined) {
      match = { end, triggerWord };
    }
  }
  return match;
}

/** Returns where a prefix at index starts in the text and where its word starts in tokens, or null. */
function readPrefix(transcript, tokens, index) {
  const { start, gap } = tokens[index];
  if (gap.endsWith(';') && isPrefixPosition(transcript, start - 1)) {
    return { characterStart: start - 1, wordStart: index };
  }
  const wordStart = skipPhrase(tokens, index, TRIGGER_PREFIXES);
  return wordStart > index && wordStart < tokens.length
    ? { characterStart: start, wordStart }
    : null;
}

/** An expansion such as "Call regarding" runs on, so it replaces the comma or period that a recognizer puts after the word. */
function getTriggerEnd(transcript, tokens, { end, triggerWord }) {
  const characterEnd = tokens[end - 1].end;
  const isFollowedByPause = /^[,.] /.test(
    transcript.slice(characterEnd, characterEnd + 2),
  );
  return isFollowedByPause && PREPOSITIONS.has(getFinalWord(triggerWord))
    ? characterEnd + 1
    : characterEnd;
}

/**
 * Merges each ";tc", "semicolon T C" or "shortcut tc" into one token with a
 * triggerWord. The token of an unknown word gets unknownTriggerWord.
 */
export function mergeTriggerTokens(transcript, tokens, triggerWordsByKey) {
  const mergedTokens = [];
  let index = 0;
  while (index < tokens.length) {
    const token = tokens[index];
    const prefix = readPrefix(transcript, tokens, index);
    const match =
      prefix && readTriggerWord(tokens, prefix.wordStart, triggerWordsByKey);
    if (match) {
      mergedTokens.push(
        createTriggerToken(token, {
          start: prefix.characterStart,
          end: getTriggerEnd(transcript, tokens, match),
          triggerWord: match.triggerWord,
        }),
      );
    } else if (prefix) {
      const unknownTriggerWord = tokens[prefix.wordStart].text;
      mergedTokens.push({ ...token, unknownTriggerWord });
    } else {
      mergedTokens.push(token);
    }
    index = match?.end ?? index + 1;
  }
  return mergedTokens;
}

/**
 * A recognizer also writes "semicolon tc" as "; TC". That counts only at
 * narrativeStart, because inside a narrative a semicolon is punctuation.
 * @returns {{ start, end, triggerWord } | null} Character offsets.
 */
export function findOpeningTrigger(tokens, narrativeStart, triggerWordsByKey) {
  const token = tokens[narrativeStart];
  const match =
    token?.gap.includes(';') &&
    !token.triggerWord &&
    readTriggerWord(tokens, narrativeStart, triggerWordsByKey);
  return match
    ? {
        start: token.start - token.gap.length + token.gap.lastIndexOf(';'),
        end: tokens[match.end - 1].end,
        triggerWord: match.triggerWord,
      }
    : null;
}
