import { CONNECTOR_WORDS } from '../wordLists/connectors';
import { PREPOSITIONS } from '../wordLists/grammarWords';
import {
  IRREGULAR_PAST_FORMS,
  ORDINARY_WORDS,
  VERB_LIKE_NOUNS,
  WORK_WORDS,
} from '../wordLists/narrativeWords';

export function isVerbForm(key) {
  return (
    /^[a-z]{2,}(?:ed|ing)$/.test(key) &&
    !VERB_LIKE_NOUNS.has(key) &&
    !PREPOSITIONS.has(key)
  );
}

export function isPastTense(key) {
  return (
    IRREGULAR_PAST_FORMS.has(key) || (key.endsWith('ed') && isVerbForm(key))
  );
}

/** Returns whether a narrative would typically start with token. */
export function isNarrativeOpener(token) {
  return (
    token.triggerWord !== undefined ||
    WORK_WORDS.has(token.key) ||
    isVerbForm(token.key)
  );
}

/** Returns whether key could be in any narrative, as opposed to a proper name or a rare noun. */
export function isOrdinaryWord(key) {
  return (
    key.length < 3 ||
    /^\d/.test(key) ||
    ORDINARY_WORDS.has(key) ||
    CONNECTOR_WORDS.has(key) ||
    ORDINARY_WORDS.has(key.replace(/ies$/, 'y').replace(/s$/, '')) ||
    PREPOSITIONS.has(key) ||
    isPastTense(key)
  );
}
