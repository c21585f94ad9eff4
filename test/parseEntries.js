import { createEntryParser } from '../src/domain/parsing/entryParser';
import voiceCases from './fixtures/voice-cases.json';

/** The clients, projects, trigger words and settings of the voice cases; today is a Wednesday. */
export const { cases: VOICE_CASES, today: TODAY, ...WORKSPACE } = voiceCases;

export function parseTranscript(transcript, workspaceChanges) {
  const parser = createEntryParser({ ...WORKSPACE, ...workspaceChanges });
  return parser.parseTranscript(transcript, { today: TODAY });
}

/** Returns the first draft of transcript. */
export function parseSpokenDraft(transcript, workspaceChanges) {
  return parseTranscript(transcript, workspaceChanges)[0];
}

export function parseTypedDraft(
  text,
  { expandedSpans, ...workspaceChanges } = {},
) {
  const parser = createEntryParser({ ...WORKSPACE, ...workspaceChanges });
  return parser.parseTypedEntry(text, { today: TODAY, expandedSpans })[0];
}

export function parseFieldText(
  text,
  { expandedSpans, ...workspaceChanges } = {},
) {
  const parser = createEntryParser({ ...WORKSPACE, ...workspaceChanges });
  return parser.parseFieldText(text, { today: TODAY, expandedSpans });
}

/** Returns the lowercase words of text without the punctuation at their edges. */
export function listWords(text) {
  return text
    .toLowerCase()
    .split(/\s+/)
    .map(word => word.replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, ''))
    .filter(Boolean);
}

/** Returns [type, text] for each span of draft. */
export function listSpanTexts(input, draft) {
  return draft.spans.map(({ type, start, end }) => [
    type,
    input.slice(start, end),
  ]);
}
