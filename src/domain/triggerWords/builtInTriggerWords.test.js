import { validateTriggerWord } from '../records/validation';
import { BUILT_IN_TRIGGER_WORDS } from './builtInTriggerWords';

test.each(BUILT_IN_TRIGGER_WORDS)('$word is valid and unique', triggerWord => {
  expect(validateTriggerWord(triggerWord, BUILT_IN_TRIGGER_WORDS)).toEqual({});
});
