import { isOpenProject } from './names/nameIndex';

// Apple's speech recognizer documents a limit of 100 contextual strings.
const MAX_HINT_COUNT = 100;

/** Returns the names that the recognizer should expect. projects are ordered most recent first. */
export function getRecognizerHints({ projects, clientsById }) {
  const hints = new Set();
  for (const project of projects) {
    if (hints.size >= MAX_HINT_COUNT) {
      break;
    }
    if (isOpenProject(project)) {
      const clientName = clientsById[project.clientId]?.name;
      [project.name, clientName, ...(project.aliases ?? [])]
        .filter(Boolean)
        .forEach(name => hints.add(name));
    }
  }
  return Array.from(hints).slice(0, MAX_HINT_COUNT);
}
