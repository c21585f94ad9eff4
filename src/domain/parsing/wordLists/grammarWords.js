import { createPhraseSet, createWordSet } from '../phrases';

/** A period after one of these does not end a phrase. */
export const ABBREVIATIONS = createWordSet(`
  v vs mr mrs ms dr st no nos mt ft jr sr sec ex exh art para ch dkt
  jan feb mar apr jun jul aug sep sept oct nov dec approx
  det sgt lt capt prof hon atty ofc gov sen rep
`);

export const HESITATIONS = createPhraseSet([
  'um|umm|ummm|uh|uhh|uhm|er|erm|ah|ahh|eh|hm|hmm|mm|mmm|ugh|whew|phew|huh',
  'you know',
  'lets see',
  'let me see|think',
]);

/** After one of these, "you know" is part of the sentence. */
export const WORDS_BEFORE_YOU_KNOW = createWordSet(
  'let letting do did if as what whether',
);

export const TRIGGER_PREFIXES = createPhraseSet([
  'semicolon|semi_colon|shortcut|short_cut',
]);

export const DETERMINERS = createWordSet(`
  the a an this these those each every any its his her their our my your
`);

/** A phrase cannot end on one of these, so what follows belongs to the same phrase. */
export const PREPOSITIONS = createWordSet(`
  of with from by at in into on onto to for about regarding re concerning
  between among against under over per via versus v vs including than within
  without before after during since until till through toward towards following
`);

export const TITLES = createWordSet(`
  mr mrs ms miss mister dr doctor judge justice attorney professor prof
  det detective sgt sergeant lt lieutenant capt captain hon atty ofc gov governor
  sen senator rep mayor
`);

/** A phrase does not end on one of these: the number after it belongs to it. */
export const NUMBERED_NOUNS = createWordSet('chapter phase no dkt ecf');

/** A decimal after one of these is a reference, as in "section 2.5". */
export const SECTION_NOUNS = createWordSet(`
  section sections subsection sec rule rules paragraph paragraphs para article
  clause exhibit schedule item version v figure table
`);

/** A whole number or a letter after one of these identifies something. */
export const REFERENCE_NOUNS = new Set([
  ...NUMBERED_NOUNS,
  ...SECTION_NOUNS,
  ...createWordSet(`
    count volume part class tier ex exh appendix annex claim claims title form page
    pages line lines number nos step tab slide question interrogatory request
    topic unit lot suite room invoice check regulation docket
  `),
]);

/** Introduces a replacement for something that was already said. */
export const CORRECTION_MARKERS = createPhraseSet([
  'no|nope|sorry|wait|actually|rather|correction|oops|oh',
  'or rather|actually',
  'i mean|meant [to_say]',
  'im sorry',
  '[well] more like',
  'excuse|pardon me',
  'my mistake|bad',
  'hold|hang on',
  'scratch|strike|correct|cancel that',
  '[lets|better] make|call that|it',
  'change that|it to',
  'that|it should be',
]);
