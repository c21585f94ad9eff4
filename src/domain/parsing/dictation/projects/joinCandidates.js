import groupBy from 'lodash-es/groupBy';
import { listUnique } from '../../listUnique';
import { isOpenProject } from '../../names/nameIndex';
import { skipPhrase } from '../../phrases';
import { NAME_LINKS } from '../../wordLists/connectors';
import { appendToMap } from '../../names/appendToMap';
import { STRENGTH, keepBestMatches, keepIfAny } from './nameCandidates';

/** Two matches can join when their roles differ. The halves of "Estate of Culpepper" do, since people say "Culpepper estate". */
function getRole({ label, wordEnd }) {
  return label.words.includes('of') && label.kind === 'name'
    ? wordEnd
    : label.kind;
}

/** Returns the best projects of candidate that other names too, in another role. */
function listSharedProjects(candidate, other) {
  const rolesByProject = new Map();
  for (const match of other.matches) {
    const role = getRole(match);
    match.label.projects.forEach(project =>
      appendToMap(rolesByProject, project, role),
    );
  }
  const getSharedProjects = match =>
    match.label.projects.filter(project =>
      rolesByProject.get(project)?.some(role => role !== getRole(match)),
    );
  const sharedMatches = candidate.matches.filter(
    match => getSharedProjects(match).length > 0,
  );
  return listUnique(keepBestMatches(sharedMatches).flatMap(getSharedProjects));
}

function joinPair(first, last) {
  const firstProjects = listSharedProjects(first, last);
  if (firstProjects.length === 0 || (first.isFragment && last.isFragment)) {
    return null;
  }
  const lastProjects = listSharedProjects(last, first);
  const projects = keepIfAny(firstProjects, project =>
    lastProjects.includes(project),
  ).filter(isOpenProject);
  if (projects.length === 0) {
    return null;
  }
  return {
    start: first.start,
    end: last.end,
    wordCount: first.wordCount + last.wordCount,
    strength: Math.min(
      STRENGTH.whole,
      Math.max(first.strength, last.strength) + 1,
    ),
    similarity: (first.similarity + last.similarity) / 2,
    projects,
    clientIds: listUnique(projects.map(project => project.clientId)),
    isWhole: true,
    isOrdinary: first.isOrdinary && last.isOrdinary,
    firstPart: first,
    lastPart: last,
  };
}

/** Joins adjacent candidates that name the same project: "Northgate trademark", "the renewal for Harbor Co". */
export function joinCandidates(tokens, candidates) {
  const candidatesByStart = groupBy(candidates, 'start');
  return candidates.flatMap(first =>
    listUnique([first.end, skipPhrase(tokens, first.end, NAME_LINKS)])
      .flatMap(start => candidatesByStart[start] ?? [])
      .map(last => joinPair(first, last))
      .filter(Boolean),
  );
}
