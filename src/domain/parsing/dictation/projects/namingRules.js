/** The less a phrase looks like a name, the more its position must say that it is one. */
import { getWordKey } from '../../names/nameKeys';
import { getPreviousKey } from '../../tokens';
import { MATTER_NOUNS } from '../../wordLists/connectors';
import { PREPOSITIONS, REFERENCE_NOUNS } from '../../wordLists/grammarWords';
import { WORK_WORDS } from '../../wordLists/narrativeWords';
import { isYear } from '../numbers';
import { isOrdinaryWord, isVerbForm } from '../wordClasses';
import { STRENGTH, isMisheardWord, isWeakName } from './nameCandidates';

const MIN_BARE_NUMBER_LENGTH = 4;
// A rare word before one of these starts a narrative: "voicemail to", "outreach re".
const NARRATIVE_PREPOSITIONS = [
  'with',
  'to',
  'of',
  're',
  'regarding',
  'about',
  'from',
];

function isWholeNameNamed(tokens, name) {
  const { outerEnd, position } = name;
  // "Prepare interim fee application" does not end in the project "Fee Applications".
  const isInflected = name.isOrdinary && name.similarity < 1;
  if (
    isInflected &&
    !position.startsPhrase &&
    !position.hasPreposition &&
    !position.isAnnounced
  ) {
    return false;
  }
  const nextKey = tokens[outerEnd]?.key;
  const endsClause =
    position.endsPhrase ||
    position.precedesVerb ||
    nextKey === 'and' ||
    PREPOSITIONS.has(nextKey);
  return (
    position.isLeading ||
    position.isTrailing ||
    position.isAnnounced ||
    (position.startsPhrase && position.endsPhrase) ||
    (position.hasPreposition && endsClause)
  );
}

/** After the narrative, a bare number may be a claim, a year or a count. */
function isMatterNumberNamed(tokens, { start, end, position }) {
  if (position.isAnnounced) {
    return true;
  }
  if (position.isLeading) {
    return position.precedesNarrative || position.hasPreposition;
  }
  return (
    position.isTrailing &&
    tokens[end - 1].end - tokens[start].start >= MIN_BARE_NUMBER_LENGTH &&
    !REFERENCE_NOUNS.has(getPreviousKey(tokens, start)) &&
    !(end - start === 1 && isYear(tokens[start].key))
  );
}

/** Returns whether the words after part of a name make it another name: "the Smith arbitration, drafted", "Smith v. Brown". */
function continuesAsOtherName(
  tokens,
  { end, wordCount, hasArticle, isClientOnly },
) {
  const key = getWordKey(tokens[end]);
  const followsName = token =>
    token !== undefined &&
    (token.followsPause ||
      isVerbForm(token.key) ||
      MATTER_NOUNS.has(token.key));
  const isProperNoun =
    !isOrdinaryWord(key) &&
    !NARRATIVE_PREPOSITIONS.includes(tokens[end + 1]?.key);
  return (
    key === 'v' ||
    key === 'and' ||
    (isProperNoun && wordCount === 1) ||
    (hasArticle &&
      !isClientOnly &&
      [tokens[end + 1], tokens[end + 2]].some(followsName))
  );
}

function isDistinctiveNameNamed(tokens, name) {
  const { position } = name;
  if (isMisheardWord(name) && !position.hasPreposition) {
    return position.startsPhrase && position.endsPhrase;
  }
  if (position.isLeading) {
    return (
      position.precedesNarrative ||
      (name.similarity === 1 && !continuesAsOtherName(tokens, name))
    );
  }
  return (
    position.isTrailing || (position.hasPreposition && position.endsPhrase)
  );
}

function isOrdinaryNameNamed({ strength, isWhole, position }) {
  const hasSeveralWords = strength === STRENGTH.ordinaryWords;
  if (!position.isLeading) {
    return (
      hasSeveralWords &&
      position.isTrailing &&
      (position.hasPreposition || position.startsPhrase)
    );
  }
  return (
    isWhole ||
    position.isTrailing ||
    (position.precedesNarrative && (position.hasPreposition || hasSeveralWords))
  );
}

/** Returns whether name stands where a project is named, as opposed to inside the narrative. */
export function isNamingPosition(tokens, name) {
  if (name.position.isInSentence) {
    return false;
  }
  if (name.strength === STRENGTH.whole) {
    return isWholeNameNamed(tokens, name);
  }
  if (name.isMatterNumber) {
    return isMatterNumberNamed(tokens, name);
  }
  if (name.position.isAnnounced && name.position.precedesNarrative) {
    return true;
  }
  return name.strength === STRENGTH.distinctive
    ? isDistinctiveNameNamed(tokens, name)
    : isOrdinaryNameNamed(name);
}

function isWholeProjectName({ isWhole, isClientOnly, isMatterNumber }) {
  return isWhole && !isClientOnly && !isMatterNumber;
}

/** In "email Harbor Co on the lease dispute" and "deed of trust Ferraro Adversary" only the second name is a field. */
function startsInNarrative({ firstPart, lastPart, position }) {
  if (
    position.startsPhrase ||
    position.hasPreposition ||
    position.isAnnounced
  ) {
    return false;
  }
  const hasLink = lastPart.start > firstPart.end;
  return hasLink
    ? !isWholeProjectName(firstPart) || position.isInSentence
    : isWeakName(firstPart) && lastPart.isWhole;
}

/** In "for RKM review of source code" and "lease dispute Harbor letter" the second name starts the narrative. */
function endsInNarrative(tokens, { firstPart, lastPart, position }) {
  const followsPause = tokens[lastPart.start].followsPause;
  if (position.endsPhrase) {
    return followsPause && isWeakName(lastPart) && !position.isTrailing;
  }
  const isRedundant =
    isWholeProjectName(firstPart) &&
    firstPart.projects.length === 1 &&
    lastPart.start === firstPart.end;
  return lastPart.isWhole
    ? isRedundant && !position.precedesNarrative
    : isRedundant || followsPause || !position.precedesNarrative;
}

/** Returns whether name reaches into the narrative, so that a shorter reading of its words is right. */
export function overlapsNarrative(tokens, name) {
  const lastName = name.lastPart ?? name;
  const endsOnWorkWord =
    !lastName.isWhole &&
    !name.position.endsPhrase &&
    WORK_WORDS.has(tokens[lastName.end - 1].key);
  return (
    endsOnWorkWord ||
    (name.lastPart !== undefined &&
      (startsInNarrative(name) || endsInNarrative(tokens, name)))
  );
}
