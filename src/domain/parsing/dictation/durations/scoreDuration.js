/** Weighs whether an amount of time is the time worked: its form, plus what stands on each side. */
import { LIMITS } from '../../../records/validation';
import { skipPhrase } from '../../phrases';
import { getNextKey, getPreviousKey } from '../../tokens';
import {
  NAME_ARTICLES,
  NARRATIVE_LEAD_INS,
  PROJECT_LEAD_INS,
  PROJECT_PREPOSITIONS,
} from '../../wordLists/connectors';
import {
  PREPOSITIONS,
  REFERENCE_NOUNS,
  SECTION_NOUNS,
} from '../../wordLists/grammarWords';
import { DOCUMENT_VERBS } from '../../wordLists/narrativeWords';
import {
  CALENDAR_UNITS,
  MONTHS,
  RESCHEDULING_WORDS,
  WORDS_AFTER_NARRATIVE_TIME,
  WORDS_BEFORE_NARRATIVE_TIME,
  WORDS_BEFORE_OTHER_ACTIVITY,
} from '../../wordLists/timeWords';
import { EDGE, isField } from '../layout';
import { isArticle } from '../numbers';
import { isNarrativeOpener, isOrdinaryWord } from '../wordClasses';

export const MIN_DURATION_SCORE = 3;
export const CERTAIN_DURATION_SCORE = 5;

const FORM_SCORES = {
  unit: 3, // two hours
  fullClockRange: 3, // from 2 to 3:30
  spokenDecimal: 2, // point five
  tenths: 2, // three tenths
  clockRange: 1, // 9:15 to 11, from 2 to 3
  decimal: 1, // 1.5
  doubtfulUnit: 0, // for hours, 5m
  attribute: 0, // 30 minute
  mixedNumber: 0, // one and a half
  numberRange: -2, // 2 to 3
  clock: -2, // 1:30
  integer: -3, // 2
};

const SIDE_SCORES = {
  field: 3, // lease dispute, 2 hours
  activity: 3, // attended a two hour mediation
  edge: 2,
  leadIn: 2, // took 2 hours
  narrativeOpener: 2, // 1.2 drafted
  pause: 1,
  rareWord: 1, // point three Tillman Roofing
  reference: -2, // section 2.5
  measure: -2, // 48 hours notice
  sentence: -3, // more than 40 hours
};

const ITEMIZED_SCORE = -1;
const OVER_LIMIT_SCORE = -2;
const MAX_BARE_INTEGER_MINUTES = 12 * 60;
const RESCHEDULING_WINDOW = 6;

function scoreNeighbor(neighbor, hasPause) {
  if (neighbor === EDGE) {
    return SIDE_SCORES.edge;
  }
  if (isField(neighbor) && neighbor.type !== 'duration') {
    return SIDE_SCORES.field;
  }
  return hasPause ? SIDE_SCORES.pause : 0;
}

function isRescheduling(tokens, { start, form }) {
  return (
    form.endsWith('Range') &&
    tokens
      .slice(Math.max(0, start - RESCHEDULING_WINDOW), start)
      .some(token => RESCHEDULING_WORDS.has(token.key))
  );
}

/** "The bid schedule" is complete without a number; "revise schedule" and any "section" are not. */
function isModifiedNoun(tokens, index) {
  const modifierKey = getPreviousKey(tokens, index);
  return (
    ['schedule', 'exhibit', 'item', 'table', 'clause', 'rules'].includes(
      tokens[index].key,
    ) &&
    modifierKey !== undefined &&
    !PREPOSITIONS.has(modifierKey) &&
    !DOCUMENT_VERBS.has(modifierKey)
  );
}

/** "Section 2.5 of" is a reference, but not a decimal directly before a name. */
function isReference(tokens, mention, after) {
  const { form, minutes, countsMinutes } = mention;
  const previousKey = getPreviousKey(tokens, mention.outerStart);
  const touchesField =
    isField(after) &&
    after.start === mention.end &&
    !PREPOSITIONS.has(tokens[mention.end].key);
  if (MONTHS.has(previousKey)) {
    return countsMinutes === true;
  }
  return form === 'decimal'
    ? SECTION_NOUNS.has(previousKey) &&
        minutes >= 60 &&
        !touchesField &&
        !isModifiedNoun(tokens, mention.outerStart - 1)
    : REFERENCE_NOUNS.has(previousKey) &&
        FORM_SCORES[form] < FORM_SCORES.decimal;
}

/** Scores the narrative word before the mention. */
function scorePreviousWord(tokens, mention, after) {
  const previousKey = getPreviousKey(tokens, mention.outerStart);
  if (mention.isAttribute) {
    const introducer = tokens[mention.start - (isArticle(previousKey) ? 2 : 1)];
    const isOtherActivity =
      WORDS_BEFORE_OTHER_ACTIVITY.has(introducer?.key) ||
      DOCUMENT_VERBS.has(introducer?.key) ||
      /['’]s$/.test(introducer?.text);
    return isOtherActivity ? SIDE_SCORES.sentence : SIDE_SCORES.activity;
  }
  if (
    WORDS_BEFORE_NARRATIVE_TIME.has(previousKey) ||
    isRescheduling(tokens, mention)
  ) {
    return SIDE_SCORES.sentence;
  }
  return isReference(tokens, mention, after) ? SIDE_SCORES.reference : 0;
}

/** Returns true at "on the Whitfield arbitration" and "bill it to Tillman", whether or not the name is known. */
function introducesName(tokens, index) {
  const linkEnd = Math.max(
    skipPhrase(tokens, index, PROJECT_LEAD_INS),
    skipPhrase(tokens, index, PROJECT_PREPOSITIONS),
  );
  const key = getNextKey(tokens, skipPhrase(tokens, linkEnd, NAME_ARTICLES));
  return linkEnd > index && key !== undefined && !isOrdinaryWord(key);
}

/** Scores the narrative word after the mention. */
function scoreNextWord(tokens, { end, form, hasLeadIn }, before) {
  const nextKey = getNextKey(tokens, end);
  const isRate = isArticle(nextKey) && CALENDAR_UNITS.has(tokens[end + 1]?.key);
  const isPartOfSomething =
    nextKey === 'of' && (form !== 'unit' || (!before && !hasLeadIn));
  if (WORDS_AFTER_NARRATIVE_TIME.has(nextKey) || isRate || isPartOfSomething) {
    return SIDE_SCORES.measure;
  }
  const isDecimal = ['decimal', 'spokenDecimal', 'tenths'].includes(form);
  if ((isDecimal || form === 'unit') && introducesName(tokens, end)) {
    return SIDE_SCORES.field;
  }
  // After an unknown name, only the narrative that follows shows that "1.2" is a field.
  const next =
    tokens[skipPhrase(tokens, end, NARRATIVE_LEAD_INS)] ?? tokens[end];
  if (isDecimal && isNarrativeOpener(next)) {
    return SIDE_SCORES.narrativeOpener;
  }
  return isDecimal && !isOrdinaryWord(next.key) ? SIDE_SCORES.rareWord : 0;
}

function scoreLeftSide(tokens, mention, { before, after, followsPause }) {
  const neighborScore = scoreNeighbor(before, followsPause);
  if (mention.hasLeadIn || mention.followsSequenceMarker) {
    return neighborScore + SIDE_SCORES.leadIn;
  }
  if (before) {
    return mention.isAttribute ? SIDE_SCORES.activity : neighborScore;
  }
  return neighborScore + scorePreviousWord(tokens, mention, after);
}

function scoreRightSide(tokens, mention, { before, after, precedesPause }) {
  const neighborScore = scoreNeighbor(after, precedesPause);
  const wordScore = after ? 0 : scoreNextWord(tokens, mention, before);
  return wordScore < 0 ? wordScore : Math.max(neighborScore, wordScore);
}

/** Returns a score that is MIN_DURATION_SCORE or more when mention can be the time worked. */
export function scoreDuration(tokens, mention, surroundings) {
  const { start, end, form, minutes, isItemized } = mention;
  // A bare number counts only in "put 2 on the appeal".
  const isAssigned =
    minutes <= MAX_BARE_INTEGER_MINUTES &&
    getPreviousKey(tokens, start) !== 'at' &&
    ['on', 'to'].includes(getNextKey(tokens, end));
  if (form === 'integer' && !isAssigned) {
    return 0;
  }
  return (
    FORM_SCORES[form] +
    scoreLeftSide(tokens, mention, surroundings) +
    scoreRightSide(tokens, mention, surroundings) +
    (isItemized ? ITEMIZED_SCORE : 0) +
    (minutes > LIMITS.durationMin ? OVER_LIMIT_SCORE : 0)
  );
}
