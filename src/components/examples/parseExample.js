import { createEntryParser } from '../../domain/parsing/entryParser';
import { BUILT_IN_TRIGGER_WORDS } from '../../domain/triggerWords/builtInTriggerWords';
import { i18n } from '../../locales/i18n';
import { EXAMPLE_CLIENTS, EXAMPLE_PROJECTS } from './exampleRecords';

/** Runs the app's parser on an example, so that the page cannot claim what the parser does not do. */
export function parseExample(name, { mode, settings, today }) {
  const { parseTranscript, parseTypedEntry } = createEntryParser({
    clients: EXAMPLE_CLIENTS,
    projects: EXAMPLE_PROJECTS,
    triggerWords: BUILT_IN_TRIGGER_WORDS,
    settings,
  });
  const parseText = mode === 'say' ? parseTranscript : parseTypedEntry;
  const text = i18n.t(`help.examples.${name}`);
  const drafts = parseText(text, { today });
  return { text, drafts, spans: drafts.flatMap(draft => draft.spans) };
}
