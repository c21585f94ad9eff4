import { skipPhrase, skipPhraseBackward } from '../../phrases';
import { followsWord, getNextKey, getPreviousKey } from '../../tokens';
import {
  APPROXIMATORS,
  DURATION_COMMANDS,
  DURATION_LABELS,
  DURATION_LEAD_INS,
  DURATION_TRAILERS,
  SEQUENCE_MARKERS,
  WORDS_BEFORE_COMMAND_NOUN,
} from '../../wordLists/connectors';
import { DETERMINERS, REFERENCE_NOUNS } from '../../wordLists/grammarWords';
import { DOCUMENT_VERBS } from '../../wordLists/narrativeWords';
import { ORDINAL_WORDS } from '../../wordLists/numberWords';
import { TIMED_ACTIVITIES } from '../../wordLists/timeWords';
import { skipLabelBackward, skipLeadIn, skipPhrasesBackward } from '../layout';
import { isArticle } from '../numbers';
import { scanTokens } from '../tokenRanges';
import { readClockRange } from './clockRanges';
import { readDuration, readEstimate } from './durationGrammar';

/** "$1.5", "§ 2.5", "2.5%" and the "5" of "10b-5" are no amounts of time. */
function isMarkedNumber(tokens, start, end) {
  const next = tokens[end];
  const hasPrefix =
    tokens[start].isJoined || /[$£€§¶#]\s?$/.test(tokens[start].gap);
  const hasSuffix =
    next !== undefined &&
    (/^\s?%/.test(next.gap) || (next.isJoined && next.key !== 'ish'));
  return hasPrefix || hasSuffix;
}

/** Returns true at "A" in "Exhibit A half an hour", "3" in "Exhibit 3 1/2 hour" and "quarter" in "third quarter an hour". */
function belongsToPreviousWord(tokens, index) {
  const previousKey = getPreviousKey(tokens, index);
  if (tokens[index].key === 'quarter') {
    return previousKey === 'the' || ORDINAL_WORDS.has(previousKey);
  }
  return (
    REFERENCE_NOUNS.has(previousKey) &&
    (tokens[index].text === 'A' ||
      (/^\d\/\d$/.test(tokens[index + 1]?.key) &&
        tokens[index + 2]?.key === 'hour'))
  );
}

/** Returns the start of "log" in "log 2 hours to", or end when it may be the noun of "privilege log 2 hours". */
function skipCommand(tokens, end, durationEnd) {
  const start = skipPhraseBackward(tokens, end, DURATION_COMMANDS);
  const previousKey = getPreviousKey(tokens, start);
  const nextKey = getNextKey(tokens, durationEnd);
  const isNoun =
    DETERMINERS.has(previousKey) ||
    DOCUMENT_VERBS.has(previousKey) ||
    WORDS_BEFORE_COMMAND_NOUN.has(previousKey);
  const isCommand =
    end - start > 1 ||
    ['put', 'add'].includes(tokens[start].key) ||
    ['to', 'against'].includes(nextKey) ||
    (['on', 'for', 'under'].includes(nextKey) &&
      ['bill', 'log', 'charge', 'book'].includes(tokens[start].key) &&
      !isNoun);
  return isCommand && !tokens[end].followsPause ? start : end;
}

/** Returns whether the duration describes the work that follows it, as in "a 30 minute call". */
function describesActivity(tokens, start, { end, form }) {
  return (
    TIMED_ACTIVITIES.has(getNextKey(tokens, end)) &&
    ['hour', 'minute'].includes(tokens[end - 1].key) &&
    (form === 'attribute' || isArticle(getPreviousKey(tokens, start)))
  );
}

/** Adds the connectors of a duration, as in "I spent about 2 hours or so". */
function createMention(tokens, start, duration) {
  const amountStart = skipPhrasesBackward(tokens, start, APPROXIMATORS);
  const leadInStart = Math.min(
    skipLeadIn(tokens, amountStart, DURATION_LEAD_INS),
    skipLabelBackward(tokens, amountStart, DURATION_LABELS),
    skipCommand(tokens, amountStart, duration.end),
  );
  const outerStart = followsWord(tokens, leadInStart, 'for')
    ? skipPhraseBackward(tokens, leadInStart - 1, DURATION_LEAD_INS)
    : leadInStart;
  const isAttribute = describesActivity(tokens, start, duration);
  return {
    ...duration,
    type: 'duration',
    start,
    outerStart: isAttribute ? start : outerStart,
    outerEnd: skipPhrase(tokens, duration.end, DURATION_TRAILERS),
    hasLeadIn: leadInStart < amountStart,
    followsSequenceMarker:
      tokens[amountStart].key === 'another' ||
      skipPhraseBackward(tokens, outerStart, SEQUENCE_MARKERS) < outerStart,
    isAttribute,
    // Bills itemize a narrative as "call (0.2); letter (0.3)".
    isItemized: duration.form === 'decimal' && tokens[start].gap.endsWith('('),
  };
}

/** Finds every amount of time, whether it is the time worked or part of the narrative. */
export function findDurations(tokens) {
  return scanTokens(tokens, start => {
    const duration =
      !belongsToPreviousWord(tokens, start) &&
      (readClockRange(tokens, start) ??
        readEstimate(tokens, start) ??
        readDuration(tokens, start));
    return duration && !isMarkedNumber(tokens, start, duration.end)
      ? createMention(tokens, start, duration)
      : null;
  });
}
