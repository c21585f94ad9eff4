import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import { getNameKey } from '../../domain/text/normalizeText';
import { BUILT_IN_TRIGGER_WORDS } from '../../domain/triggerWords/builtInTriggerWords';

const getWordKey = triggerWord => getNameKey(triggerWord.word);

export const selectCustomTriggerWords = createSelector(
  [state => state.records.triggerWords],
  triggerWordsById =>
    sortBy(
      Object.values(triggerWordsById).filter(
        triggerWord => !triggerWord.deleted,
      ),
      getWordKey,
    ),
);

/** The words that expand: custom words, then the built-in words that they do not override. */
export const selectTriggerWords = createSelector(
  [selectCustomTriggerWords],
  customTriggerWords =>
    uniqBy([...customTriggerWords, ...BUILT_IN_TRIGGER_WORDS], getWordKey),
);

/** Finds a custom or built-in word, even one that is overridden. */
export const selectTriggerWord = (state, triggerWordId) =>
  [...selectCustomTriggerWords(state), ...BUILT_IN_TRIGGER_WORDS].find(
    ({ id }) => id === triggerWordId,
  );
