import { readTypedEntry } from '../typing/readTypedEntry';

export function readDictation(transcript, context) {
  return [readTypedEntry(transcript, { ...context, expandedSpans: [] })];
}
