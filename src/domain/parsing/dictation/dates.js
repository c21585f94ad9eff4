import { countDaysBetween } from '../../dates/calendarDate';
import { skipPhraseBackward } from '../phrases';
import { getPreviousKey, isWholeWords } from '../tokens';
import { DATE_LEAD_INS } from '../wordLists/connectors';
import { WORK_WORDS } from '../wordLists/narrativeWords';
import {
  TIMED_ACTIVITIES,
  WORDS_ABOUT_OTHER_EVENTS,
  WORDS_BEFORE_NARRATIVE_DATE,
} from '../wordLists/timeWords';
import { readDate } from './dateGrammar';
import { isField } from './layout';
import { isNarrativeOpener } from './wordClasses';

// A date further back is more likely an upcoming or historic one that the work is about.
const MAX_RECENT_DAY_COUNT = 45;
const CLAUSE_WINDOW = 8;

/** Finds every date outside the tokens for which isReserved is true. */
export function findDates(tokens, isReserved, today) {
  const mentions = [];
  let start = 0;
  while (start < tokens.length) {
    const date = !isReserved[start] && readDate(tokens, start, today);
    if (date && isWholeWords(tokens, start, date.end)) {
      const leadInStart = skipPhraseBackward(tokens, start, DATE_LEAD_INS);
      const hasOn = getPreviousKey(tokens, start) === 'on';
      mentions.push({
        ...date,
        type: 'date',
        start,
        outerStart: Math.min(leadInStart, hasOn ? start - 1 : start),
        outerEnd: date.end,
        hasLeadIn: leadInStart < start,
        hasOn,
        isRecent: countDaysBetween(date.date, today) <= MAX_RECENT_DAY_COUNT,
      });
      start = date.end;
    } else {
      start += 1;
    }
  }
  return mentions;
}

/** A date that opens a narrative may describe its first noun, as in "January 5 hearing prep". */
function isFollowedByClause(tokens, { end, form, hasOn }) {
  const next = tokens[end];
  if (form === 'relative' || (hasOn && form !== 'dayOfMonth')) {
    return true;
  }
  const isNoun = TIMED_ACTIVITIES.has(next.key) || next.key === 'letter';
  return form === 'weekday'
    ? isNarrativeOpener(next)
    : isNarrativeOpener(next) &&
        !isNoun &&
        (form === 'calendar' || !WORK_WORDS.has(next.key));
}

function isAboutOtherEvent(tokens, { outerStart }) {
  return tokens
    .slice(Math.max(0, outerStart - CLAUSE_WINDOW), outerStart)
    .some(token => WORDS_ABOUT_OTHER_EVENTS.has(token.key));
}

/** Returns 'certain' or 'uncertain' when mention says when the work was done, or else null. */
export function judgeDate(tokens, mention, surroundings) {
  const { before, after, followsPause, precedesPause } = surroundings;
  const { form, hasOn, hasLeadIn, isRecent } = mention;
  const endsPhrase = after !== null || precedesPause;
  if (before) {
    const isStated = isRecent
      ? endsPhrase || isFollowedByClause(tokens, mention)
      : isField(after);
    return isStated ? 'certain' : null;
  }
  if (hasLeadIn && endsPhrase) {
    return 'certain';
  }
  const previousKey = getPreviousKey(tokens, mention.outerStart);
  if (!isRecent || WORDS_BEFORE_NARRATIVE_DATE.has(previousKey)) {
    return null;
  }
  if (followsPause && after) {
    return 'certain';
  }
  if (form === 'relative') {
    return after || !isAboutOtherEvent(tokens, mention) ? 'uncertain' : null;
  }
  const isStated =
    (form === 'weekday' ? after || hasOn : after && hasOn) &&
    !isAboutOtherEvent(tokens, mention);
  return isStated ? 'uncertain' : null;
}
