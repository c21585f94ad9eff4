import {
  foldText,
  includesAllTerms,
  splitSearchTerms,
} from '../text/normalizeText';

/** Keeps the trigger words whose word or expansion contains every term of query. */
export function searchTriggerWords(triggerWords, query) {
  const terms = splitSearchTerms(query);
  return triggerWords.filter(({ word, expansion }) =>
    includesAllTerms(foldText(`;${word} ${expansion}`), terms),
  );
}
