/** Picks the one name that an entry is about, or none when that would be a guess. */
import intersection from 'lodash-es/intersection';
import maxBy from 'lodash-es/maxBy';
import { PREPOSITIONS } from '../../wordLists/grammarWords';
import { overlaps } from '../layout';
import { markNarrativeTokens } from '../narrativeTokens';
import { isPastTense } from '../wordClasses';
import { createUnknownMention } from './findNames';
import { STRENGTH, isWeakName } from './nameCandidates';
import { findUnknownName } from './unknownName';

const NEAR_TIE_SCORE = 1;

function sharesProject(first, second) {
  return (
    first === second || intersection(first.projects, second.projects).length > 0
  );
}

/** Returns whether name stands apart from the narrative, so that removing it cannot damage a sentence. */
export function standsApart({ position }) {
  return (
    position.isAnnounced ||
    (position.isLeading && (position.endsPhrase || position.hasPreposition))
  );
}

/** In "case administration, point three" the words that resemble a name are all the narrative there is. */
export function isWholeNarrative({ tokens, names, otherMentions }, name) {
  const strongNames = names.filter(
    other => other.isNamed && !isWeakName(other),
  );
  return (
    isWeakName(name) &&
    !name.position.hasPreposition &&
    !name.position.isAnnounced &&
    !markNarrativeTokens(tokens, [
      name,
      ...strongNames,
      ...otherMentions,
    ]).includes(true)
  );
}

/** Returns whether client was said as the owner of name, a project of another client: "Okafor lease dispute". */
function isConflictingClient(client, name) {
  const isAttached =
    client.end === name.start ||
    (name.outerEnd === client.outerStart && client.hasPreposition);
  return (
    isAttached &&
    client.isClientOnly &&
    !name.isClientOnly &&
    client.position.isLeading &&
    client.strength >= STRENGTH.distinctive &&
    client.similarity === 1 &&
    !sharesProject(client, name)
  );
}

/** Returns whether unknownName is said as the project, as opposed to only standing where one could. */
function isStated(tokens, unknownName) {
  return (
    unknownName.isLabeled ||
    (unknownName.isDistinctive &&
      (unknownName.followsField ||
        createUnknownMention(tokens, unknownName).hasLeadIn))
  );
}

/** Returns whether name may be only the last words of the narrative, as in "hearing on asset sale". */
function couldEndNarrative(name) {
  const { startsPhrase, hasPreposition, isAnnounced } = name.position;
  if (startsPhrase || name.hasLeadIn || name.isMatterNumber) {
    return false;
  }
  return (
    !name.isWhole || (!isAnnounced && (name.isOrdinary || !hasPreposition))
  );
}

/** Returns true for "an hour on Tillman, …", but not for "an hour on indemnity research for …". */
function statesUnknownName(entry) {
  const { tokens, names } = entry;
  const unknownName = findUnknownName(entry, []);
  if (!unknownName?.isDistinctive || !isStated(tokens, unknownName)) {
    return false;
  }
  const { start, end, isLabeled, hasPreposition, precedesField } = unknownName;
  const endsPhrase =
    precedesField || tokens[end].followsPause || isPastTense(tokens[end].key);
  // The "Project" of "Project Falcon" is no label for the words before it.
  const touchesKnownName = names.some(
    name => name.isNamed && overlaps(name, { start, end: end + 1 }),
  );
  return !touchesKnownName && (isLabeled || (hasPreposition && endsPhrase));
}

/** Returns true for "Alvarez" in ";tc Alvarez re settlement". */
function isTriggerObject(
  tokens,
  { start, end, strength, similarity, position },
) {
  return (
    tokens[start - 1]?.triggerWord !== undefined &&
    strength === STRENGTH.distinctive &&
    similarity === 1 &&
    (position.endsPhrase || PREPOSITIONS.has(tokens[end].key))
  );
}

/** A whole name inside the narrative counts when nothing else names a project. */
function chooseEmbeddedName(entry) {
  const names = entry.names.filter(
    name =>
      !name.isClosed &&
      (name.strength === STRENGTH.whole || isTriggerObject(entry.tokens, name)),
  );
  const [name] = names;
  if (!name || !names.every(other => sharesProject(other, name))) {
    return undefined;
  }
  const unknownName = findUnknownName(entry, []);
  const isOtherNameStated =
    unknownName !== null && isStated(entry.tokens, unknownName);
  // "Cap on lease rejection damages" and "revise fee application" hold a topic, not "Lease Rejection" or "Fee Applications".
  const isTopic =
    name.isOrdinary && (!name.position.endsPhrase || name.similarity < 1);
  return isOtherNameStated || isTopic ? undefined : name;
}

/**
 * @param {{ tokens, names, otherMentions }} entry
 * @returns {{ name?, hasOtherProject?, hasUnknownName? }} hasOtherProject says that
 * name is a client, and that the project said with it is not one of its open
 * projects. hasUnknownName says that an unknown name outranks the known ones.
 */
export function chooseName(entry) {
  const namedNames = entry.names.filter(name => name.isNamed);
  const bestName = maxBy(namedNames, 'score');
  if (!bestName || isWholeNarrative(entry, bestName)) {
    return { name: chooseEmbeddedName(entry) };
  }
  if (couldEndNarrative(bestName) && statesUnknownName(entry)) {
    return { hasUnknownName: true };
  }
  const topNames = namedNames.filter(
    name => name.score > bestName.score - NEAR_TIE_SCORE,
  );
  const client = namedNames.find(other =>
    bestName.isClosed
      ? other.isClientOnly && other.clientIds.length === 1
      : topNames.some(name => isConflictingClient(other, name)),
  );
  if (client) {
    return { name: client, hasOtherProject: true };
  }
  const isClear =
    !bestName.isClosed && topNames.every(name => sharesProject(name, bestName));
  return { name: isClear ? bestName : undefined };
}
