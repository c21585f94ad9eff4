import { getNameKey } from '../text/normalizeText';
import { BUILT_IN_TRIGGER_WORDS } from './builtInTriggerWords';
import { indexTriggerWords } from './findTriggerWords';

const BUILT_INS_BY_KEY = indexTriggerWords(BUILT_IN_TRIGGER_WORDS);

/** Returns the built-in word that a custom word spelled `word` overrides, or undefined. */
export function findOverriddenBuiltIn(word) {
  return BUILT_INS_BY_KEY.get(getNameKey(word));
}

/** Returns the custom word that overrides builtIn, or undefined. */
export function findOverride(builtIn, customTriggerWords) {
  return customTriggerWords.find(
    ({ word }) => findOverriddenBuiltIn(word) === builtIn,
  );
}
