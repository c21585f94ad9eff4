import intersection from 'lodash-es/intersection';
import orderBy from 'lodash-es/orderBy';
import { NO_PROJECT } from '../../draft';
import { listUnique } from '../../listUnique';
import { chooseName, isWholeNarrative, standsApart } from './chooseName';
import { STRENGTH, isWeakName } from './nameCandidates';
import { findUnknownName } from './unknownName';

// A client, a project and a matter number, with room for names inside the narrative.
const MAX_USED_NAME_COUNT = 8;

function getOnlyItem(items) {
  return items.length === 1 ? items[0] : null;
}

function rankNames(names) {
  return orderBy(names, ['score', 'strength'], ['desc', 'desc']);
}

function listCandidates(names) {
  return listUnique(rankNames(names).flatMap(name => name.projects));
}

function leaveEmpty({ names }, unmatchedRange) {
  return {
    projectMatch: { ...NO_PROJECT, candidates: listCandidates(names) },
    usedNames: [],
    isUncertain: false,
    unmatchedRange,
  };
}

/** Narrows the projects of name by the other names, as with a client said earlier in the sentence. */
function narrowProjects(entry, name) {
  let { projects } = name;
  const usedNames = [name];
  for (const other of rankNames(entry.names).slice(0, MAX_USED_NAME_COUNT)) {
    const sharedProjects = intersection(projects, other.projects);
    const isReliable = other.isNamed
      ? !isWholeNarrative(entry, other)
      : other.strength === STRENGTH.whole;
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

/** Returns the range of "Tillman supplier agreement", which is probably not the known "Supplier Agreement". */
function findLongerUnknownName(entry, name) {
  const prefix =
    name.isNamed &&
    !name.position.startsPhrase &&
    findUnknownName(entry, [name]);
  const isPrefix =
    prefix?.end === name.start &&
    prefix.isDistinctive &&
    prefix.followsField &&
    prefix.hasNarrative;
  return isPrefix ? { start: prefix.start, end: name.end } : null;
}

/** Returns whether a closed or unknown project was said with client: "Cafe Lumiere pension matter". */
function namesOtherProject(client, { names }, unknownName) {
  const hasClosedName = names.some(
    name => name.isClosed && (name.isNamed || name.start === client.end),
  );
  const hasUnknownName =
    unknownName?.followsField &&
    (unknownName.isLabeled ||
      (unknownName.precedesField && unknownName.hasNarrative));
  return hasClosedName || hasUnknownName;
}

function isClearlyNamed(name) {
  const { isLeading, precedesNarrative } = name.position;
  return (
    name.isNamed &&
    !isWeakName(name) &&
    (name.isWhole || standsApart(name) || (isLeading && precedesNarrative))
  );
}

function resolveName(entry, name, hasOtherProject) {
  const { projects, usedNames } = narrowProjects(entry, name);
  const isClientOnly = usedNames.every(other => other.isClientOnly);
  const unknownName = isClientOnly ? findUnknownName(entry, usedNames) : null;
  const isRuledOut =
    hasOtherProject ||
    (isClientOnly && namesOtherProject(name, entry, unknownName));
  const project = isRuledOut ? null : getOnlyItem(projects);
  if (!project && isWeakName(name)) {
    return leaveEmpty(entry, null);
  }
  const clientIds =
    projects.length < name.projects.length
      ? listUnique(projects.map(other => other.clientId))
      : name.clientIds;
  const isMisheard = name.similarity < 1;
  const misheardName = isMisheard && !name.isClientOnly ? name : null;
  return {
    projectMatch: {
      ...NO_PROJECT,
      project,
      clientId: getOnlyItem(clientIds),
      candidates: listUnique([...projects, ...listCandidates(entry.names)]),
    },
    usedNames,
    isUncertain: project !== null && (isMisheard || !isClearlyNamed(name)),
    unmatchedRange: misheardName ?? (project ? null : unknownName),
  };
}

/**
 * Chooses the project among the names of one entry, or leaves it empty and offers candidates.
 * @returns {{ projectMatch, usedNames, isUncertain, unmatchedRange }} usedNames
 * state the match, and unmatchedRange holds the tokens that could become an alias.
 */
export function chooseProject(tokens, names, otherMentions) {
  const entry = { tokens, names, otherMentions };
  const { name, hasOtherProject, hasUnknownName } = chooseName(entry);
  if (!name) {
    const isKnown = !hasUnknownName && names.some(other => other.isNamed);
    return leaveEmpty(entry, isKnown ? null : findUnknownName(entry, []));
  }
  const longerName = findLongerUnknownName(entry, name);
  return longerName
    ? leaveEmpty(entry, longerName)
    : resolveName(entry, name, hasOtherProject);
}
