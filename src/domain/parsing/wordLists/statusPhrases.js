import { createPhraseSet, createWordSet } from '../phrases';

const OBJECT =
  'it|this|that|this_one|that_one|this_time|that_time|the_time|the_client|them|him|her';

export const NON_BILLABLE_PHRASES = createPhraseSet([
  'non|not|no|un|none billable|chargeable|billed [time|work]',
  'nonbillable|unbillable|nonchargeable [time|work]',
  'non bill',
  'this|that|it isnt|wasnt billable',
  '[at] no charge|cost [to_the_client|to_client] [for_this|for_that|for_it|for_this_one|on_this|on_that|on_this_one]',
  `no charge ${OBJECT}`,
  'no bill',
  'free of charge',
  `dont|do_not|lets_not|no_need_to|i_wont|we_wont|i_cant|we_cant|cant|shouldnt|we_shouldnt bill|charge [${OBJECT}] [for_this|for_that|for_it|for_this_one]`,
  `[im|were|i_am|we_are] not billing|charging [${OBJECT}] [for_this|for_that|for_it|for_this_one]`,
  'not to be billed|charged',
  'it|this|that shouldnt|should_not|wont|cant be billed|charged',
  `write ${OBJECT} off`,
  'off the clock',
  'on the house',
]);

/** These are also ordinary words of a narrative, so they count only when they stand alone. */
export const STANDALONE_NON_BILLABLE_PHRASES = createPhraseSet([
  'write|written off',
  'courtesy [time]',
]);

/** This can also start a narrative, as in "pro bono clinic". */
export const PRO_BONO_PHRASES = createPhraseSet(['pro bono']);

export const BILLABLE_PHRASES = createPhraseSet([
  '[fully] billable|chargeable [time|work]',
]);

/** Followed by a name, these only assign the entry to it. */
export const BILLING_COMMANDS = createPhraseSet([
  '[do] bill|charge [for] it|this|that|this_one|that_one|the_client',
]);

/** After one of these, a billable phrase is part of the sentence. */
export const WORDS_BEFORE_NARRATIVE_STATUS = createWordSet(`
  is are was were be been the a an of as or versus vs from about re regarding
`);

/** The same, for the word after it. */
export const WORDS_AFTER_NARRATIVE_STATUS = createWordSet(
  'hour hours rate rates clause',
);

export const TIMER_PHRASES = createPhraseSet([
  'start|begin|run [a|the|my] [new] timer|clock',
  'start timing',
]);
