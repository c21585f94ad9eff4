import { followsWord, getNextKey, getPreviousKey } from '../../tokens';
import {
  COMPOUND_NOUNS,
  MATTER_NOUNS,
  WORDS_AFTER_FILE_VERB,
} from '../../wordLists/connectors';
import {
  DETERMINERS,
  PREPOSITIONS,
  TITLES,
} from '../../wordLists/grammarWords';
import { DOCUMENT_VERBS } from '../../wordLists/narrativeWords';
import { getFinalWord } from '../spokenTriggers';
import {
  isNarrativeOpener,
  isOrdinaryWord,
  isPastTense,
  isVerbForm,
} from '../wordClasses';
import { isWeakName } from './nameCandidates';

/**
 * @typedef {object} NamePosition Where a name stands.
 * @property {boolean} isLeading A field or the entry's start precedes it.
 * @property {boolean} isTrailing A field or the entry's end follows it.
 * @property {boolean} startsPhrase isLeading, or a pause precedes it.
 * @property {boolean} endsPhrase isTrailing, or a pause or "matter" follows it.
 * @property {boolean} precedesNarrative endsPhrase, or a word such as "review" follows it.
 * @property {boolean} precedesVerb An -ed or -ing form follows it.
 * @property {boolean} isAnnounced As in "charge it to X", "matter X" or "the X matter".
 * @property {boolean} hasPreposition As in "on X" or "2 hours to X".
 * @property {boolean} isInSentence The word before it needs it, as in "call with X".
 */

/** Returns whether "matter", "case" or "file" after the name belongs to it, unlike in "case law" or "file motion". */
function hasMatterNoun(tokens, mention, getSurroundings) {
  const { end, hasArticle } = mention;
  const key = getNextKey(tokens, end);
  const next = tokens[end + 1];
  if (!MATTER_NOUNS.has(key) || next?.isJoined) {
    return false;
  }
  const { after, precedesPause } = getSurroundings({
    ...mention,
    outerEnd: end + 1,
  });
  // In "case administration matter 5273" the noun introduces the number.
  if (
    !hasArticle &&
    !after &&
    /^(?:\d|number$)/.test(getNextKey(tokens, end + 1))
  ) {
    return false;
  }
  if (key === 'matter' || after || precedesPause) {
    return true;
  }
  if (key === 'file') {
    return hasArticle && !WORDS_AFTER_FILE_VERB.has(next.key);
  }
  return hasArticle ? !COMPOUND_NOUNS.has(next.key) : isPastTense(next.key);
}

/** Returns whether previous makes the name a person's: "Mr. Jones", "K. Smith", "Carol Nguyen". */
function isPersonName(previous, { isWhole, isClientOnly }) {
  const isFirstName =
    /^[a-z]$/.test(previous.key) ||
    (/^[A-Z]/.test(previous.text) && !isOrdinaryWord(previous.key));
  return TITLES.has(previous.key)
    ? !isWhole || isClientOnly
    : !isWhole && isFirstName;
}

/** Returns whether a duration and then a narrative follow the name: "… and solar option point three emailed". */
function startsNextEntry(tokens, after) {
  const next = after?.type === 'duration' ? tokens[after.outerEnd] : undefined;
  return next !== undefined && isNarrativeOpener(next);
}

function continuesSentence(tokens, mention, after) {
  const { outerStart } = mention;
  if (getPreviousKey(tokens, outerStart) === undefined) {
    return false;
  }
  const previous = tokens[outerStart - 1];
  const key = previous.triggerWord
    ? getFinalWord(previous.triggerWord)
    : previous.key;
  const isObject =
    DOCUMENT_VERBS.has(key) &&
    [undefined, 'and'].includes(getPreviousKey(tokens, outerStart - 1));
  return (
    PREPOSITIONS.has(key) ||
    (DETERMINERS.has(key) && previous.text !== 'A') ||
    (key === 'and' && !startsNextEntry(tokens, after)) ||
    isObject ||
    isPersonName(previous, mention)
  );
}

/** "To" is a connector after a field ("2 hours to X") and narrative elsewhere ("email to X"). */
function followsTo(tokens, { start }) {
  return tokens
    .slice(Math.max(0, start - 2), start)
    .some(({ key }) => key === 'to' || key === 'against');
}

function describePosition(tokens, mention, surroundings) {
  const { hasLeadIn, hasLabel } = mention;
  // "Work on disclosure statement" is a narrative, unless it holds a whole name.
  const isWorkedOn =
    isWeakName(mention) && followsWord(tokens, mention.outerStart, 'work');
  const hasPreposition = mention.hasPreposition && !isWorkedOn;
  const isLeading = surroundings.before !== null;
  const isTrailing = surroundings.after !== null;
  const hasMatter = mention.outerEnd > mention.end;
  const startsPhrase = isLeading || surroundings.followsPause;
  const endsPhrase = isTrailing || surroundings.precedesPause || hasMatter;
  const next = tokens[mention.outerEnd];
  return {
    isLeading,
    isTrailing,
    startsPhrase,
    endsPhrase,
    precedesNarrative:
      endsPhrase ||
      isNarrativeOpener(next) ||
      (isLeading && next.key === 'for'),
    precedesVerb: next !== undefined && isVerbForm(next.key),
    isAnnounced:
      hasLeadIn ||
      (hasLabel && (startsPhrase || mention.isMatterNumber === true)) ||
      (hasMatter && (hasPreposition || isLeading)),
    hasPreposition: hasPreposition || (isLeading && followsTo(tokens, mention)),
    isInSentence:
      !(isLeading || hasPreposition || hasLeadIn || hasLabel) &&
      continuesSentence(tokens, mention, surroundings.after),
  };
}

/** Returns mention with any "matter" after it as a connector, and with its surroundings and position. */
export function locateName(tokens, mention, getSurroundings) {
  const name = hasMatterNoun(tokens, mention, getSurroundings)
    ? { ...mention, outerEnd: mention.end + 1 }
    : mention;
  const surroundings = getSurroundings(name);
  return {
    ...name,
    surroundings,
    position: describePosition(tokens, name, surroundings),
  };
}
