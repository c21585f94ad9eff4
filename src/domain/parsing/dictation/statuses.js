/** Spoken billable status and "start a timer". */
import { findPhrases, skipPhraseBackward } from '../phrases';
import { getPreviousKey } from '../tokens';
import { BILLABLE_LEAD_INS, POLITE_LEAD_INS } from '../wordLists/connectors';
import {
  AMBIGUOUS_NON_BILLABLE_PHRASES,
  BILLABLE_PHRASES,
  BILLING_COMMANDS,
  NON_BILLABLE_PHRASES,
  TIMER_PHRASES,
  WORDS_BEFORE_NARRATIVE_STATUS,
} from '../wordLists/statusPhrases';
import { skipLeadIn } from './layout';
import { isNarrativeOpener } from './wordClasses';

// "Non-billable" is read before "billable", which is part of it.
const STATUSES = [
  [NON_BILLABLE_PHRASES, { type: 'billable', billable: false }],
  [BILLABLE_PHRASES, { type: 'billable', billable: true }],
  [
    AMBIGUOUS_NON_BILLABLE_PHRASES,
    { type: 'billable', billable: false, isAmbiguous: true },
  ],
  [BILLING_COMMANDS, { type: 'billable', billable: true, isCommand: true }],
  [TIMER_PHRASES, { type: 'timer' }],
];

/** Finds every status phrase outside the tokens for which isReserved is true. */
export function findStatuses(tokens, isReserved) {
  const isTaken = [...isReserved];
  const mentions = [];
  for (const [phrases, status] of STATUSES) {
    for (const { start, end } of findPhrases(tokens, phrases)) {
      const isAssignment =
        status.isCommand && end < tokens.length && !tokens[end].followsPause;
      if (!isTaken[start] && !isAssignment) {
        isTaken.fill(true, start, end);
        const leadInStart = skipLeadIn(tokens, start, BILLABLE_LEAD_INS);
        mentions.push({
          ...status,
          start,
          end,
          outerStart: skipPhraseBackward(tokens, leadInStart, POLITE_LEAD_INS),
          outerEnd: end,
          hasLeadIn: leadInStart < start,
        });
      }
    }
  }
  return mentions;
}

/** Returns whether mention is an instruction, as opposed to "the no charge clause". */
export function isStatedStatus(tokens, mention, surroundings) {
  const { before, after, followsPause, precedesPause } = surroundings;
  const startsPhrase = before !== null || followsPause || mention.hasLeadIn;
  const endsPhrase = after !== null || precedesPause;
  if (mention.type === 'timer') {
    return before !== null || (followsPause && endsPhrase);
  }
  if (
    mention.isAmbiguous &&
    (startsPhrase || tokens[mention.start].key !== 'pro')
  ) {
    return (
      (before !== null || mention.hasLeadIn || after !== null) &&
      startsPhrase &&
      endsPhrase
    );
  }
  if (before) {
    return !/^(?:hours?|rates?|clause)$/.test(
      endsPhrase ? '' : tokens[mention.end].key,
    );
  }
  const previousKey = getPreviousKey(tokens, mention.outerStart);
  const isInSentence =
    WORDS_BEFORE_NARRATIVE_STATUS.has(previousKey) &&
    !(
      previousKey === 'and' &&
      (mention.isCommand || mention.end - mention.outerStart > 2)
    );
  return startsPhrase
    ? endsPhrase || isNarrativeOpener(tokens[mention.end])
    : after !== null && !isInSentence;
}
