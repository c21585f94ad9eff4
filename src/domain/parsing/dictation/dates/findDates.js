import { countDaysBetween } from '../../../dates/calendarDate';
import { skipPhraseBackward } from '../../phrases';
import { followsWord, getPreviousKey, isWholeWords } from '../../tokens';
import { DATE_LEAD_INS } from '../../wordLists/connectors';
import {
  DATED_NOUNS,
  WORDS_ABOUT_OTHER_EVENTS,
  WORDS_BEFORE_NARRATIVE_DATE,
} from '../../wordLists/timeWords';
import { isField } from '../layout';
import { scanTokens } from '../tokenRanges';
import { isNarrativeOpener, isPastTense, isVerbForm } from '../wordClasses';
import { readDate } from './dateGrammar';

// A date further back is more likely an upcoming or historic one that the work is about.
const MAX_RECENT_DAY_COUNT = 45;
const CLAUSE_WINDOW = 8;

/** Finds every date, whether it is the date of the work or part of the narrative. */
export function findDates(tokens, today) {
  return scanTokens(tokens, start => {
    const date = readDate(tokens, start, today);
    if (!date || !isWholeWords(tokens, start, date.end)) {
      return null;
    }
    const leadInStart = skipPhraseBackward(tokens, start, DATE_LEAD_INS);
    const hasOn = followsWord(tokens, start, 'on');
    const opensWithFrom =
      followsWord(tokens, start, 'from') &&
      getPreviousKey(tokens, start - 1) === undefined;
    return {
      ...date,
      type: 'date',
      start,
      outerStart: Math.min(
        leadInStart,
        hasOn || opensWithFrom ? start - 1 : start,
      ),
      outerEnd: date.end,
      hasLeadIn: leadInStart < start,
      hasOn,
      isToday: tokens[start].key === 'today',
      isRecent: countDaysBetween(date.date, today) <= MAX_RECENT_DAY_COUNT,
    };
  });
}

/** A date that opens a narrative may describe its first noun: "January 5 hearing prep", "the first draft". */
function isFollowedByClause(tokens, { end, form, hasOn }) {
  const next = tokens[end];
  if (form === 'dayOfMonth') {
    return (
      hasOn &&
      (next.key === 'i' || (isVerbForm(next.key) && next.key !== 'amended'))
    );
  }
  return (
    form === 'relative' ||
    hasOn ||
    (isNarrativeOpener(next) &&
      (form === 'weekday' || !DATED_NOUNS.has(next.key)))
  );
}

function listClauseKeys(tokens, { outerStart }) {
  return tokens
    .slice(Math.max(0, outerStart - CLAUSE_WINDOW), outerStart)
    .map(token => token.key);
}

/** Returns whether the date stands with the other fields, or is announced as the work date. */
function isStatedDate(tokens, mention, surroundings) {
  const { before, after, followsPause, precedesPause } = surroundings;
  const endsPhrase = after !== null || precedesPause;
  // In "from 9/1 to 9/30" one narrative date stands next to another.
  if (
    before?.type === 'date' &&
    WORDS_BEFORE_NARRATIVE_DATE.has(getPreviousKey(tokens, mention.start))
  ) {
    return false;
  }
  if (before) {
    return mention.isRecent
      ? endsPhrase || isFollowedByClause(tokens, mention)
      : isField(after);
  }
  return (
    (mention.hasLeadIn && endsPhrase) ||
    (followsPause && after !== null && mention.isRecent)
  );
}

/** Returns whether a date inside or at the end of the narrative probably says when the work was done. */
function isLikelyDate(tokens, mention, { before, after }) {
  const { form, hasOn, isRecent } = mention;
  const previousKey = getPreviousKey(tokens, mention.outerStart);
  if (before || !isRecent || WORDS_BEFORE_NARRATIVE_DATE.has(previousKey)) {
    return false;
  }
  const isTrailing = after !== null;
  const clauseKeys = listClauseKeys(tokens, mention);
  const isAboutOtherEvent = clauseKeys.some(key =>
    WORDS_ABOUT_OTHER_EVENTS.has(key),
  );
  // "Today" changes no date, so it stays in "email following hearing today".
  if (mention.isToday && !clauseKeys.some(isPastTense)) {
    return false;
  }
  if (form === 'relative') {
    return isTrailing || !isAboutOtherEvent;
  }
  // "Met the executor on January 5" dates the work; "attend hearing on January 5" identifies a hearing.
  const isAdverbial =
    form === 'weekday'
      ? isTrailing || hasOn
      : isTrailing && hasOn && clauseKeys.some(isPastTense);
  return isAdverbial && !isAboutOtherEvent;
}

/** Keeps the mentions that say when the work was done, each with isCertain. */
export function selectDates(tokens, mentions, getSurroundings) {
  return mentions.flatMap(mention => {
    const surroundings = getSurroundings(mention);
    const isCertain = isStatedDate(tokens, mention, surroundings);
    return isCertain || isLikelyDate(tokens, mention, surroundings)
      ? [{ ...mention, isCertain }]
      : [];
  });
}
