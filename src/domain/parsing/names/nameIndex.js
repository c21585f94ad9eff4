import groupBy from 'lodash-es/groupBy';
import last from 'lodash-es/last';
import once from 'lodash-es/once';
import { tokenize } from '../tokens';
import {
  COMPANY_SUFFIXES,
  FINAL_NUMERALS,
  GENERIC_NAME_WORDS,
  LINK_WORDS,
} from '../wordLists/nameWords';
import { appendToMap } from './appendToMap';
import { getExactKey, getQualifiedName, getWordKey } from './nameKeys';
import { createSimilarityIndex } from './similarWords';

/**
 * @typedef {object} Label One way to refer to projects. Projects with the same name share a label.
 * @property {'name' | 'number' | 'client'} kind A project's name or alias, its matter number, or its client's name.
 * @property {string[]} words Word keys; a matter number is one word.
 * @property {boolean[]} isSignificant Per word: false for "of", "LLC" and the like.
 * @property {number} significantCount
 * @property {object[]} projects Open and closed.
 * @property {string[]} clientIds Set only for the kind `client`.
 */

export function isOpenProject(project) {
  return project.status !== 'closed';
}

function createLabel(kind, words) {
  const isDistinctive = words.map(
    word => !LINK_WORDS.has(word) && !GENERIC_NAME_WORDS.has(word),
  );
  const isSignificant = isDistinctive.includes(true)
    ? isDistinctive
    : words.map(() => true);
  return {
    kind,
    words,
    isSignificant,
    significantCount: isSignificant.filter(Boolean).length,
    projects: [],
    clientIds: [],
  };
}

function listLabels(clients, projects) {
  const labelsByKey = new Map();
  function addLabel(kind, text, labelProjects, clientIds = []) {
    const wordKeys = tokenize(text ?? '').map(getWordKey);
    if (wordKeys.length === 0) {
      return;
    }
    const words = kind === 'number' ? [wordKeys.join('')] : wordKeys;
    const key = `${kind} ${words.join(' ')}`;
    if (!labelsByKey.has(key)) {
      labelsByKey.set(key, createLabel(kind, words));
    }
    labelsByKey.get(key).projects.push(...labelProjects);
    labelsByKey.get(key).clientIds.push(...clientIds);
  }

  for (const project of projects) {
    addLabel('name', project.name, [project]);
    addLabel('number', project.matterNumber, [project]);
    project.aliases?.forEach(alias => addLabel('name', alias, [project]));
  }
  // People say "matter 7015" for "M-7015", unless that is another project's number.
  const matterNumbers = new Set(projects.map(project => project.matterNumber));
  for (const project of projects) {
    const digits = /^[a-z]+\W?(\d.{2,})$/i.exec(
      project.matterNumber ?? '',
    )?.[1];
    if (digits && !matterNumbers.has(digits)) {
      addLabel('number', digits, [project]);
    }
  }
  const projectsByClientId = groupBy(projects, 'clientId');
  for (const { id, name } of clients) {
    addLabel('client', name, projectsByClientId[id] ?? [], [id]);
  }
  return Array.from(labelsByKey.values());
}

/** Maps each word, and each pair of words heard as one ("Harborpoint"), to its positions in labels. */
function indexWords(labels) {
  const postingsByWord = new Map();
  const singleWords = new Set();
  for (const label of labels) {
    label.words.forEach((word, wordStart) => {
      singleWords.add(word);
      const posting = { label, wordStart, wordEnd: wordStart + 1 };
      appendToMap(postingsByWord, word, posting);
      if (posting.wordEnd === label.words.length && FINAL_NUMERALS.has(word)) {
        appendToMap(postingsByWord, FINAL_NUMERALS.get(word), posting);
      }
      if (posting.wordEnd < label.words.length) {
        appendToMap(postingsByWord, word + label.words[posting.wordEnd], {
          ...posting,
          wordEnd: wordStart + 2,
        });
      }
    });
  }
  return {
    postingsByWord,
    getSimilarityIndex: once(() =>
      createSimilarityIndex(Array.from(singleWords)),
    ),
  };
}

/** The lookups of a typed `@name`. */
function indexWholeNames(labels, clients, openProjects) {
  const labelsByCompactKey = new Map();
  for (const label of labels) {
    appendToMap(labelsByCompactKey, label.words.join(''), label);
    if (label.words.length > 2 && COMPANY_SUFFIXES.has(last(label.words))) {
      appendToMap(labelsByCompactKey, label.words.slice(0, -1).join(''), label);
    }
  }
  const clientsById = new Map(clients.map(client => [client.id, client]));
  const projectsByExactKey = new Map();
  for (const project of openProjects) {
    const client = clientsById.get(project.clientId);
    for (const name of [project.name, getQualifiedName(project, client)]) {
      appendToMap(projectsByExactKey, getExactKey(name), project);
    }
  }
  return { labelsByCompactKey, projectsByExactKey };
}

/** Typing and dictation each use a part that the other does not, so those are built on first use. */
function createNameIndex(clients, projects) {
  const labels = listLabels(clients, projects);
  return {
    clients,
    ...indexWords(labels),
    getWholeNames: once(() =>
      indexWholeNames(labels, clients, projects.filter(isOpenProject)),
    ),
  };
}

const indexByProjects = new WeakMap();

/** Returns the index of these two arrays, and builds it only when either is a new array. */
export function getNameIndex(clients, projects) {
  if (indexByProjects.get(projects)?.clients !== clients) {
    indexByProjects.set(projects, createNameIndex(clients, projects));
  }
  return indexByProjects.get(projects);
}
