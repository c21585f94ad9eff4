import { createWordSet } from '../phrases';

/** Words inside a name that a speaker may drop or add. */
export const LINK_WORDS = createWordSet(
  'the of and v in re for to at on et al',
);

export const COMPANY_SUFFIXES = createWordSet(
  'co corp inc llc llp lp ltd plc pllc pc pa gmbh sa na',
);

/** Words of a name that do not tell it from other names. */
export const GENERIC_NAME_WORDS = new Set([
  ...COMPANY_SUFFIXES,
  ...createWordSet('jr sr mr mrs ms dr project matter case file'),
]);

/** Maps each spelling to the one under which names are indexed. */
export const NAME_SPELLINGS = new Map([
  ['vs', 'v'],
  ['versus', 'v'],
  ['verses', 'v'],
  ['vee', 'v'],
  ['company', 'co'],
  ['corporation', 'corp'],
  ['incorporated', 'inc'],
  ['limited', 'ltd'],
  ['brothers', 'bros'],
  ['saint', 'st'],
  ['street', 'st'],
  ['avenue', 'ave'],
  ['road', 'rd'],
  ['boulevard', 'blvd'],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['doctor', 'dr'],
  ['mister', 'mr'],
  ['junior', 'jr'],
  ['senior', 'sr'],
  ['department', 'dept'],
  ['association', 'assn'],
  ['international', 'intl'],
]);

/** At the end of a name, as in "Subchapter V", these letters are spoken as numbers. */
export const FINAL_NUMERALS = new Map([
  ['i', '1'],
  ['v', '5'],
  ['x', '10'],
]);

/** What a recognizer writes for a spoken letter or number in a name, as in "series bee". */
export const NAME_HOMOPHONES = new Map([
  ['be', 'b'],
  ['bee', 'b'],
  ['see', 'c'],
  ['sea', 'c'],
  ['dee', 'd'],
  ['won', '1'],
  ['too', '2'],
  ['tree', '3'],
  ['ate', '8'],
]);

/** Spoken punctuation inside a matter number. */
export const NUMBER_SEPARATORS = createWordSet('dash hyphen slash dot');
