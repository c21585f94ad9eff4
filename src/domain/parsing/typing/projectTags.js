import intersection from 'lodash-es/intersection';
import last from 'lodash-es/last';
import uniq from 'lodash-es/uniq';
import { LIMITS } from '../../records/validation';
import { isPrefixPosition } from '../../triggerWords/findTriggerWords';
import { isNarrativeOpener, isOrdinaryWord } from '../dictation/wordClasses';
import { NO_PROJECT } from '../draft';
import { findLabelMatches } from '../names/labelMatches';
import { isOpenProject } from '../names/nameIndex';
import { getExactKey, getWordKey } from '../names/nameKeys';
import { tokenize } from '../tokens';

// A client's name and a project's name, with quotes and a separator.
const MAX_TAG_LENGTH = 2 * LIMITS.nameLength + 4;
const MAX_CLOSING_QUOTE_COUNT = 8;
const DOUBLE_QUOTES = '"“”';
const SINGLE_QUOTES = "'‘’";

function createMatch(projects, clientIds = []) {
  const candidates = uniq(projects.filter(isOpenProject));
  const allClientIds = uniq([
    ...clientIds,
    ...candidates.map(project => project.clientId),
  ]);
  return {
    ...NO_PROJECT,
    project: candidates.length === 1 ? candidates[0] : null,
    clientId: allClientIds.length === 1 ? allClientIds[0] : null,
    candidates,
  };
}

/** Lists `{ end, labels }` for each run of tokens from start that is a whole label, longest first. */
function listWholeLabels(tokens, start, nameIndex) {
  const runs = [];
  let key = '';
  for (let index = start; index < tokens.length; index += 1) {
    key += getWordKey(tokens[index]);
    const labels = nameIndex.getWholeNames().labelsByCompactKey.get(key);
    if (labels) {
      runs.unshift({ end: index + 1, labels });
    }
  }
  return runs.filter(({ end }) => !/^-?$/.test(tokens[end]?.gap ?? ' '));
}

function listProjects(labels, { isClient }) {
  return labels
    .filter(label => (label.kind === 'client') === isClient)
    .flatMap(label => label.projects);
}

/** Returns `{ end, projects }` for the longest name at start that is a project of a client in labels. */
function matchClientProject(tokens, start, labels, nameIndex) {
  const clientProjects = listProjects(labels, { isClient: true });
  return listWholeLabels(tokens, start, nameIndex)
    .map(next => ({
      end: next.end,
      projects: intersection(
        listProjects(next.labels, { isClient: false }),
        clientProjects,
      ),
    }))
    .find(({ projects }) => projects.length > 0);
}

/**
 * Matches the longest whole name at the start of tokens: a project, a client, or a client and its project.
 * @returns {{ end, projectMatch } | null} projectMatch is null for a closed project.
 */
function matchWholeName(tokens, nameIndex) {
  const [name] = listWholeLabels(tokens, 0, nameIndex);
  if (!name) {
    return null;
  }
  const clientProject = matchClientProject(
    tokens,
    name.end,
    name.labels,
    nameIndex,
  );
  const end = clientProject?.end ?? name.end;
  const projects =
    clientProject?.projects ?? listProjects(name.labels, { isClient: false });
  if (projects.some(isOpenProject)) {
    return { end, projectMatch: createMatch(projects) };
  }
  const clientIds = name.labels.flatMap(label => label.clientIds);
  const isClient = clientIds.length > 0 && !clientProject;
  return {
    end,
    projectMatch: isClient
      ? createMatch(listProjects(name.labels, { isClient }), clientIds)
      : null,
  };
}

function createUnknownMatch(name, candidates = []) {
  return {
    projectMatch: { ...NO_PROJECT, candidates, unmatchedName: name },
    isUnknown: true,
  };
}

function describeWholeName(name, { projectMatch }) {
  return projectMatch ? { projectMatch } : createUnknownMatch(name);
}

/** Matches a name that is no whole label: a unique part of one selects its project or client, and a similar one is offered. */
function matchPartialName(name, nameIndex) {
  const tokens = tokenize(name);
  const matches =
    findLabelMatches(tokens, nameIndex).find(
      ({ start, end }) => start === 0 && end === tokens.length,
    )?.matches ?? [];
  const getProjects = match => match.label.projects;
  const exactMatch = createMatch(
    matches.filter(match => match.similarity === 1).flatMap(getProjects),
  );
  const isOrdinary = tokens.every(({ key }) => isOrdinaryWord(key));
  if (exactMatch.project || (exactMatch.clientId && !isOrdinary)) {
    return { projectMatch: exactMatch, isUncertain: isOrdinary };
  }
  const { candidates } = createMatch(matches.flatMap(getProjects));
  return createUnknownMatch(name, candidates);
}

function readQuotedName(text, quotes, nameIndex) {
  const quotedNames = [];
  for (let index = 2; index < text.length; index += 1) {
    if (quotes.includes(text[index]) && !/\w/.test(text[index + 1] ?? '')) {
      quotedNames.push({ name: text.slice(1, index), length: index + 1 });
    }
  }
  // A name can contain quotes, so any closing quote may be the one that ends it.
  for (const { name, length } of quotedNames
    .slice(0, MAX_CLOSING_QUOTE_COUNT)
    .reverse()) {
    const projects = nameIndex
      .getWholeNames()
      .projectsByExactKey.get(getExactKey(name));
    if (projects) {
      return { length, projectMatch: createMatch(projects) };
    }
  }
  if (quotedNames.length === 0) {
    return null;
  }
  const [{ name, length }] = quotedNames;
  const tokens = tokenize(name);
  const wholeName = matchWholeName(tokens, nameIndex);
  return wholeName?.end === tokens.length
    ? { length, ...describeWholeName(name, wholeName) }
    : { length, ...matchPartialName(name, nameIndex) };
}

/** Returns true at "v" and "Brown" in "Smith v. Brown". */
function continuesCaseName(tokens, index) {
  return [tokens[index - 1], tokens[index]].map(getWordKey).includes('v');
}

/** Returns true at "Roofing" in "Tillman Roofing", but not at "Call" in "Tillman Call with owner". */
function continuesProperName(tokens, index) {
  const token = tokens[index];
  const isProperNoun =
    token.gap === ' ' && /^[A-Z]/.test(token.text) && !isNarrativeOpener(token);
  return isProperNoun || continuesCaseName(tokens, index);
}

function readUnquotedName(text, nameIndex) {
  const [untaggedText] = text.split(/\s[@;]|\s#\D|\n/, 1);
  const tokens = tokenize(untaggedText);
  if (tokens.length === 0 || /\s/.test(tokens[0].gap)) {
    return null;
  }
  const wholeName = matchWholeName(tokens, nameIndex);
  if (wholeName) {
    const { end } = tokens[wholeName.end - 1];
    const closesBracket = text[end] === ')' && text.slice(0, end).includes('(');
    const length = closesBracket ? end + 1 : end;
    return { length, ...describeWholeName(text.slice(0, length), wholeName) };
  }
  const readName = continuesName => {
    const nextIndex = tokens.findIndex(
      (token, index) =>
        index > 0 && !token.isJoined && !continuesName(tokens, index),
    );
    const length = last(
      nextIndex === -1 ? tokens : tokens.slice(0, nextIndex),
    ).end;
    return { length, ...matchPartialName(text.slice(0, length), nameIndex) };
  };
  const shortName = readName(continuesCaseName);
  return shortName.isUnknown ? readName(continuesProperName) : shortName;
}

/** @returns {{ type: 'project', start, end, projectMatch, isUncertain?, isUnknown? }[]} */
export function findProjectTags(text, nameIndex) {
  const tags = [];
  for (const { index } of text.matchAll(/@(?=[^\s@])/g)) {
    const previousEnd = tags[tags.length - 1]?.end ?? 0;
    if (index < previousEnd || !isPrefixPosition(text, index)) {
      continue;
    }
    const nameText = text.slice(index + 1, index + 1 + MAX_TAG_LENGTH);
    const quotes = [DOUBLE_QUOTES, SINGLE_QUOTES].find(characters =>
      characters.includes(nameText[0]),
    );
    const name =
      (quotes && readQuotedName(nameText, quotes, nameIndex)) ??
      readUnquotedName(nameText, nameIndex);
    if (name) {
      const { length, ...match } = name;
      const end = index + 1 + length;
      tags.push({ ...match, type: 'project', start: index, end });
    }
  }
  return tags;
}
