/** Spoken billable status and "start a timer". */
import { skipPhrase, skipPhraseBackward } from '../phrases';
import { getNextKey, getPreviousKey } from '../tokens';
import { BILLABLE_LEAD_INS, POLITE_LEAD_INS } from '../wordLists/connectors';
import {
  BILLABLE_PHRASES,
  BILLING_COMMANDS,
  NON_BILLABLE_PHRASES,
  PRO_BONO_PHRASES,
  STANDALONE_NON_BILLABLE_PHRASES,
  TIMER_PHRASES,
  WORDS_AFTER_NARRATIVE_STATUS,
  WORDS_BEFORE_NARRATIVE_STATUS,
} from '../wordLists/statusPhrases';
import { skipLeadIn } from './layout';
import { scanTokens } from './tokenRanges';
import { isNarrativeOpener } from './wordClasses';

const STATUSES = [
  [NON_BILLABLE_PHRASES, { type: 'billable', billable: false }],
  [BILLABLE_PHRASES, { type: 'billable', billable: true }],
  [
    STANDALONE_NON_BILLABLE_PHRASES,
    { type: 'billable', billable: false, mustStandAlone: true },
  ],
  [
    PRO_BONO_PHRASES,
    { type: 'billable', billable: false, mustEndPhrase: true },
  ],
  [BILLING_COMMANDS, { type: 'billable', billable: true, isCommand: true }],
  [TIMER_PHRASES, { type: 'timer' }],
];

function readStatus(tokens, start) {
  for (const [phrases, status] of STATUSES) {
    const end = skipPhrase(tokens, start, phrases);
    // "Bill it to Harbor" only assigns the entry.
    const isAssignment =
      status.isCommand && getNextKey(tokens, end) !== undefined;
    if (end > start && !isAssignment && !tokens[start].isJoined) {
      const leadInStart = skipLeadIn(tokens, start, BILLABLE_LEAD_INS);
      return {
        ...status,
        start,
        end,
        outerStart: skipPhraseBackward(tokens, leadInStart, POLITE_LEAD_INS),
        outerEnd: end,
        hasLeadIn: leadInStart < start,
      };
    }
  }
  return null;
}

export function findStatuses(tokens) {
  return scanTokens(tokens, start => readStatus(tokens, start));
}

/** "Billable and non-billable" is a topic; "and don't bill it" is a clause of its own. */
function isInSentence(tokens, { outerStart, end, isCommand }) {
  const previousKey = getPreviousKey(tokens, outerStart);
  const isClause = isCommand || end - outerStart > 2;
  return previousKey === 'and'
    ? !isClause
    : WORDS_BEFORE_NARRATIVE_STATUS.has(previousKey);
}

function isInstruction(tokens, mention, surroundings) {
  const { before, after, followsPause, precedesPause } = surroundings;
  const startsPhrase = before !== null || followsPause || mention.hasLeadIn;
  const endsPhrase = after !== null || precedesPause;
  if (mention.type === 'timer') {
    return before !== null || (followsPause && endsPhrase);
  }
  if (mention.mustEndPhrase && !endsPhrase) {
    return false;
  }
  if (mention.mustStandAlone) {
    return startsPhrase && endsPhrase && (before !== null || after !== null);
  }
  if (before) {
    return (
      endsPhrase || !WORDS_AFTER_NARRATIVE_STATUS.has(tokens[mention.end].key)
    );
  }
  return startsPhrase
    ? endsPhrase || isNarrativeOpener(tokens[mention.end])
    : after !== null && !isInSentence(tokens, mention);
}

/** Keeps the instructions, as opposed to "the no charge clause". */
export function selectStatuses(tokens, mentions, getSurroundings) {
  return mentions.filter(mention =>
    isInstruction(tokens, mention, getSurroundings(mention)),
  );
}
