import groupBy from 'lodash-es/groupBy';
import uniq from 'lodash-es/uniq';
import { isOpenProject } from '../../names/nameIndex';
import { skipPhrase } from '../../phrases';
import { NAME_LINKS } from '../../wordLists/connectors';
import { appendToMap } from '../../names/appendToMap';
import { STRENGTH, keepBestMatches, keepIfAny } from './nameCandidates';

/** Returns the best projects of candidate that other names too, by another kind of label. */
function listSharedProjects(candidate, other) {
  const kindsByProject = new Map();
  for (const { label } of other.matches) {
    label.projects.forEach(project =>
      appendToMap(kindsByProject, project, label.kind),
    );
  }
  const getSharedProjects = ({ label }) =>
    label.projects.filter(project =>
      kindsByProject.get(project)?.some(kind => kind !== label.kind),
    );
  const sharedMatches = candidate.matches.filter(
    match => getSharedProjects(match).length > 0,
  );
  return uniq(keepBestMatches(sharedMatches).flatMap(getSharedProjects));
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
    strength: Math.min(
      STRENGTH.whole,
      Math.max(first.strength, last.strength) + 1,
    ),
    similarity: (first.similarity + last.similarity) / 2,
    projects,
    clientIds: uniq(projects.map(project => project.clientId)),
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
    uniq([first.end, skipPhrase(tokens, first.end, NAME_LINKS)])
      .flatMap(start => candidatesByStart[start] ?? [])
      .map(last => joinPair(first, last))
      .filter(Boolean),
  );
}
