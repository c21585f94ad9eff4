import intersection from 'lodash-es/intersection';
import maxBy from 'lodash-es/maxBy';
import orderBy from 'lodash-es/orderBy';
import uniq from 'lodash-es/uniq';
import { NO_PROJECT } from '../draft';
import { STRENGTH, isWeakName } from './nameCandidates';

const NEAR_TIE_SCORE = 1;

function getOnlyItem(items) {
  return items.length === 1 ? items[0] : null;
}

function listCandidates(names) {
  return uniq(
    orderBy(names, ['score', 'strength'], ['desc', 'desc']).flatMap(
      name => name.projects,
    ),
  );
}

function agrees(first, second) {
  return intersection(first.projects, second.projects).length > 0;
}

/** Returns whether the name stands apart from the narrative, so that removing it cannot damage a sentence. */
function standsApart({ position }) {
  return (
    position?.isAnnounced ||
    (position?.isLeading && (position.endsPhrase || position.hasPreposition))
  );
}

/** Returns a client that the speaker put directly before a project of another client. */
function findConflictingClient(name, names) {
  return names.find(
    other =>
      other.isClientOnly &&
      other.isNamed &&
      other.strength >= STRENGTH.distinctive &&
      other.similarity === 1 &&
      (other.end === name.start ||
        (name.outerEnd === other.outerStart &&
          other.hasPreposition &&
          standsApart(other))) &&
      other.position.isLeading &&
      !agrees(other, name),
  );
}

/** Narrows the projects of name by the other names, as with a client said earlier in the sentence. */
function narrowProjects(name, names) {
  let { projects } = name;
  const usedNames = [name];
  for (const other of orderBy(names, 'score', 'desc')) {
    const sharedProjects = intersection(projects, other.projects);
    const isReliable = other.isNamed || other.strength === STRENGTH.whole;
    if (other !== name && isReliable && sharedProjects.length > 0) {
      const narrows = sharedProjects.length < projects.length;
      if (other.isNamed && (narrows || standsApart(other))) {
        usedNames.push(other);
      }
      projects = sharedProjects;
    }
  }
  return { projects, usedNames };
}

function chooseEmbeddedName(names, unknownName) {
  const wholeNames = names.filter(
    name => name.strength === STRENGTH.whole && !name.isClosed,
  );
  const [name] = wholeNames;
  const isOtherNameStated =
    unknownName?.hasMatterNoun ||
    (unknownName?.isDistinctive && unknownName.followsField);
  // "Lease rejection" in "cap on lease rejection damages" is a topic.
  const isTopic = name?.isOrdinary && !name.position.endsPhrase;
  return !isOtherNameStated &&
    !isTopic &&
    wholeNames.every(other => other === name || agrees(other, name))
    ? name
    : undefined;
}

/**
 * Chooses the project among the names of one entry, or leaves it empty.
 * findUnknownName(usedNames) returns the range of a name that is not in the index.
 * @returns {{ projectMatch, usedNames, isUncertain, unknownName }} usedNames state the match; those with isNamed leave the narrative.
 */
export function chooseProject(names, findUnknownName) {
  const namedNames = names.filter(name => name.isNamed);
  const bestName = maxBy(namedNames, 'score');
  const conflictingClient = namedNames
    .filter(
      other =>
        !other.isClientOnly && other.score > bestName.score - NEAR_TIE_SCORE,
    )
    .map(other => findConflictingClient(other, names))
    .find(Boolean);
  const name =
    conflictingClient ??
    bestName ??
    chooseEmbeddedName(names, findUnknownName([]));
  const unresolved = {
    projectMatch: { ...NO_PROJECT, candidates: listCandidates(names) },
    usedNames: [],
  };
  if (!name) {
    return { ...unresolved, unknownName: findUnknownName([]) };
  }
  const hasRival = namedNames.some(
    other =>
      other !== name &&
      !conflictingClient &&
      other.score > name.score - NEAR_TIE_SCORE &&
      !agrees(other, name),
  );
  if (hasRival && !name.isClosed) {
    return unresolved;
  }
  if (name.isClosed) {
    const client = namedNames.find(
      other => other.isClientOnly && other.clientIds.length === 1,
    );
    return client
      ? {
          projectMatch: {
            ...unresolved.projectMatch,
            clientId: client.clientIds[0],
          },
          usedNames: [client],
        }
      : unresolved;
  }

  const precedingName =
    !name.position.isLeading && name.isNamed && findUnknownName([name]);
  // "Tillman supplier agreement" is probably not the known project "Supplier Agreement".
  if (
    precedingName?.end === name.start &&
    precedingName.isDistinctive &&
    precedingName.followsField &&
    precedingName.hasNarrative &&
    !name.followsPause
  ) {
    return {
      ...unresolved,
      unknownName: { start: precedingName.start, end: name.end },
    };
  }

  const { projects, usedNames } = narrowProjects(name, names);
  const isClientOnly = usedNames.every(other => other.isClientOnly);
  const unknownName = isClientOnly ? findUnknownName(usedNames) : null;
  const isOtherProjectStated =
    isClientOnly &&
    (conflictingClient !== undefined ||
      names.some(
        other => other.isClosed && (other.isNamed || other.start === name.end),
      ) ||
      (unknownName?.followsField &&
        (unknownName.hasMatterNoun || unknownName.precedesField)));
  const project = isOtherProjectStated ? null : getOnlyItem(projects);
  const clientId = getOnlyItem(
    projects.length < name.projects.length
      ? uniq(projects.map(other => other.clientId))
      : name.clientIds,
  );
  const isWeak = isWeakName(name);
  return {
    projectMatch: {
      ...NO_PROJECT,
      project,
      clientId: isWeak && !project ? null : clientId,
      candidates: uniq([...projects, ...listCandidates(names)]),
    },
    usedNames: isWeak && !project ? [] : usedNames,
    isUncertain:
      project !== null && (isWeak || name.similarity < 1 || !name.isNamed),
    unknownName:
      name.similarity < 1 && !name.isClientOnly
        ? name
        : project
          ? null
          : unknownName,
  };
}
