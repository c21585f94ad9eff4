import { createPhraseSet, createWordSet } from '../phrases';

/** A period after one of these does not end a phrase. */
export const ABBREVIATIONS = createWordSet(`
  v vs mr mrs ms dr st no nos mt ft jr sr sec ex exh art para ch dkt
  jan feb mar apr jun jul aug sep sept oct nov dec approx
`);

export const HESITATIONS = createWordSet(`
  um umm ummm uh uhh uhm er erm ah ahh eh hmm hm mm mmm
`);

export const DETERMINERS = createWordSet(`
  the a an this these those each every any its his her their our my your
`);

/** A phrase cannot end on one of these, so what follows belongs to the same phrase. */
export const PREPOSITIONS = createWordSet(`
  of with from by at in into on onto to for about regarding re concerning
  between among against under over per via versus v vs including than within
  without before after during since until till through toward towards
`);

/** A number after one of these identifies something; it is not an amount of time. */
export const REFERENCE_NOUNS = createWordSet(`
  section sections subsection sec rule rules paragraph paragraphs para article
  articles clause clauses exhibit exhibits ex exh schedule schedules appendix
  annex item items claim claims count counts chapter title form forms page pages
  line lines version v number numbers no nos docket dkt ecf phase step part
  volume tab table figure slide slides question questions interrogatory
  interrogatories request requests topic topics class classes tier series round
  unit units lot lots suite room day week invoice invoices check policy
  regulation standard code release
`);

/** Introduces a replacement for something that was already said. */
export const CORRECTION_MARKERS = createPhraseSet([
  'no|nope|sorry|wait|actually|rather|correction|oops|oh',
  'or rather|actually',
  'i mean|meant [to_say]',
  'im sorry',
  'excuse|pardon me',
  'my mistake|bad',
  'hold|hang on',
  'scratch|strike|correct|cancel that',
  '[lets|better] make|call that|it',
  'change that|it to',
  'that|it should be',
]);
