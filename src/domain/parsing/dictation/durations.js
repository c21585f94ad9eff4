import { LIMITS } from '../../records/validation';
import { skipPhrase, skipPhraseBackward } from '../phrases';
import { getNextKey, getPreviousKey } from '../tokens';
import {
  APPROXIMATORS,
  DURATION_COMMANDS,
  DURATION_LEAD_INS,
  DURATION_TRAILERS,
  SEQUENCE_MARKERS,
  WORDS_BEFORE_COMMAND_NOUN,
} from '../wordLists/connectors';
import {
  DETERMINERS,
  REFERENCE_NOUNS,
  SECTION_NOUNS,
} from '../wordLists/grammarWords';
import { DOCUMENT_VERBS } from '../wordLists/narrativeWords';
import {
  MONTHS,
  RESCHEDULING_WORDS,
  TIMED_ACTIVITIES,
  WORDS_AFTER_NARRATIVE_TIME,
  WORDS_BEFORE_NARRATIVE_TIME,
} from '../wordLists/timeWords';
import { readClockRange } from './clockRanges';
import { readDuration, readEstimate } from './durationGrammar';
import { EDGE, isField, skipLeadIn, skipPhrasesBackward } from './layout';
import { isArticle } from './numbers';
import { isNarrativeOpener } from './wordClasses';

/** How likely each form is the time worked, before its surroundings are weighed. */
const FORM_SCORES = {
  unit: 3, // two hours
  spokenDecimal: 2, // point five
  tenths: 2, // three tenths
  fullClockRange: 3, // from 2 to 3:30
  clockRange: 1, // 9:15 to 11, from 2 to 3
  decimal: 1, // 1.5
  doubtfulUnit: 0, // for hours, 5m
  attribute: 0, // 30 minute
  mixedNumber: 0, // one and a half
  numberRange: -2, // 2 to 3
  clock: -2, // 1:30
  integer: -3, // 2
};
export const MIN_DURATION_SCORE = 3;
export const CERTAIN_DURATION_SCORE = 5;

const RESCHEDULING_WINDOW = 6;

/** "$1.5", "§ 2.5", "2.5%" and the "5" of "10b-5" are no amounts of time. */
function isMarkedNumber(tokens, start, end) {
  return (
    tokens[start].isJoined ||
    /[$£€§¶#]\s?$/.test(tokens[start].gap) ||
    (end < tokens.length &&
      (/^\s?%/.test(tokens[end].gap) ||
        (tokens[end].isJoined && tokens[end].key !== 'ish')))
  );
}

/** The first token of "Exhibit A half an hour" and "Exhibit 3 1/2 hour" belongs to the noun. */
function isReferenceLabel(tokens, index) {
  return (
    REFERENCE_NOUNS.has(getPreviousKey(tokens, index)) &&
    (tokens[index].text === 'A' ||
      (/^\d\/\d$/.test(tokens[index + 1]?.key) &&
        tokens[index + 2]?.key === 'hour'))
  );
}

/** Returns the start of "log" in "log 2 hours to", or end when no command precedes the duration. */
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
    ['to', 'against', 'under'].includes(nextKey) ||
    (['on', 'for'].includes(nextKey) &&
      ['bill', 'log', 'charge'].includes(tokens[start].key) &&
      !isNoun);
  return isCommand && !tokens[end].followsPause ? start : end;
}

function createMention(tokens, start, duration) {
  const amountStart = skipPhrasesBackward(tokens, start, APPROXIMATORS);
  const leadInStart = Math.min(
    skipLeadIn(tokens, amountStart, DURATION_LEAD_INS),
    skipCommand(tokens, amountStart, duration.end),
  );
  const hasFor = getPreviousKey(tokens, leadInStart) === 'for';
  const isAttribute =
    TIMED_ACTIVITIES.has(getNextKey(tokens, duration.end)) &&
    /^(?:hour|minute)$/.test(tokens[duration.end - 1].key) &&
    (duration.form === 'attribute' || isArticle(getPreviousKey(tokens, start)));
  const outerStart = hasFor
    ? skipPhraseBackward(tokens, leadInStart - 1, DURATION_LEAD_INS)
    : leadInStart;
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
  };
}

/** Finds every amount of time outside the tokens for which isReserved is true. */
export function findDurations(tokens, isReserved) {
  const mentions = [];
  let start = 0;
  while (start < tokens.length) {
    const duration =
      !isReserved[start] &&
      !isReferenceLabel(tokens, start) &&
      (readClockRange(tokens, start) ??
        readEstimate(tokens, start) ??
        readDuration(tokens, start));
    if (duration && !isMarkedNumber(tokens, start, duration.end)) {
      mentions.push(createMention(tokens, start, duration));
      start = duration.end;
    } else {
      start += 1;
    }
  }
  return mentions;
}

function scoreNeighbor(neighbor, hasPause) {
  if (neighbor === EDGE) {
    return 2;
  }
  if (isField(neighbor) && neighbor.type !== 'duration') {
    return 3;
  }
  return hasPause ? 1 : 0;
}

/** After an unknown name, only the narrative that follows shows that "1.2" is a field. */
function scoreNextWord(tokens, { end, form }) {
  const isDecimal =
    form === 'decimal' || form === 'spokenDecimal' || form === 'tenths';
  return isDecimal && end < tokens.length && isNarrativeOpener(tokens[end])
    ? 2
    : 0;
}

function isRescheduling(tokens, { start, form }) {
  return (
    form.endsWith('Range') &&
    tokens
      .slice(Math.max(0, start - RESCHEDULING_WINDOW), start)
      .some(token => RESCHEDULING_WORDS.has(token.key))
  );
}

/** Returns how strongly the words before the mention tie it to the narrative. */
function getPenaltyBefore(tokens, mention) {
  const { outerStart, start, form, minutes, countsMinutes } = mention;
  const previousKey = getPreviousKey(tokens, outerStart);
  if (mention.hasLeadIn) {
    return 0;
  }
  if (mention.isAttribute) {
    const introducer = isArticle(previousKey)
      ? tokens[start - 2]?.key
      : previousKey;
    return ['for', 'the', 'of', 'schedule', 'scheduled'].includes(introducer)
      ? 3
      : -3;
  }
  if (
    WORDS_BEFORE_NARRATIVE_TIME.has(previousKey) ||
    isRescheduling(tokens, mention)
  ) {
    return 3;
  }
  const isReference =
    (form === 'decimal' ? SECTION_NOUNS : REFERENCE_NOUNS).has(previousKey) &&
    FORM_SCORES[form] < FORM_SCORES.spokenDecimal &&
    minutes >= 60;
  const isMeetingMinutes = MONTHS.has(previousKey) && countsMinutes;
  return isReference || isMeetingMinutes ? 2 : 0;
}

function getPenaltyAfter(tokens, { end, form, hasLeadIn }, before) {
  const nextKey = getNextKey(tokens, end);
  const isRate =
    isArticle(nextKey) &&
    /^(?:day|week|month|year)$/.test(tokens[end + 1]?.key);
  const isPartOfSomething =
    nextKey === 'of' && (form !== 'unit' || (!before && !hasLeadIn));
  return WORDS_AFTER_NARRATIVE_TIME.has(nextKey) || isRate || isPartOfSomething
    ? 2
    : 0;
}

/** Returns how likely mention is the time worked; see MIN_DURATION_SCORE. */
export function scoreDuration(tokens, mention, surroundings) {
  const { before, after, followsPause, precedesPause } = surroundings;
  const { start, end, form, minutes } = mention;
  const isBareInteger = form === 'integer';
  if (
    isBareInteger &&
    (minutes > 12 * 60 || !['on', 'to'].includes(getNextKey(tokens, end)))
  ) {
    return 0;
  }
  // Bills itemize a narrative as "call (0.2); letter (0.3)".
  const isItemized = /\($/.test(tokens[start].gap) && form === 'decimal';
  return (
    FORM_SCORES[form] +
    scoreNeighbor(before, followsPause) +
    Math.max(
      scoreNeighbor(after, precedesPause),
      scoreNextWord(tokens, mention),
    ) +
    (mention.hasLeadIn || mention.followsSequenceMarker ? 2 : 0) -
    (before ? 0 : getPenaltyBefore(tokens, mention)) -
    (after ? 0 : getPenaltyAfter(tokens, mention, before)) -
    (minutes > LIMITS.durationMin ? 2 : 0) -
    (isItemized ? 1 : 0) +
    (before && mention.isAttribute ? 1 : 0)
  );
}
