import { createWordSet } from '../phrases';

function numberWords(words, firstValue, step = 1) {
  return words
    .trim()
    .split(/\s+/)
    .map((word, index) => [word, firstValue + index * step]);
}

export const NUMBER_WORDS = new Map([
  ...numberWords(
    `zero one two three four five six seven eight nine ten eleven twelve
     thirteen fourteen fifteen sixteen seventeen eighteen nineteen`,
    0,
  ),
  ...numberWords(
    'twenty thirty forty fifty sixty seventy eighty ninety',
    20,
    10,
  ),
  ['fourty', 40],
]);

export const ORDINAL_WORDS = new Map([
  ...numberWords(
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
     twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth
     nineteenth twentieth`,
    1,
  ),
  ['thirtieth', 30],
]);

export const ROMAN_NUMERALS = new Map([
  ...numberWords('ii iii iv', 2),
  ...numberWords('vi vii viii ix', 6),
  ...numberWords('xi xii xiii', 11),
]);

/** What a recognizer writes in place of a number word. */
export const NUMBER_HOMOPHONES = new Map([
  ['won', 1],
  ['to', 2],
  ['too', 2],
  ['tree', 3],
  ['free', 3],
  ['for', 4],
  ['fore', 4],
  ['sex', 6],
  ['sicks', 6],
  ['ate', 8],
]);

export const ZERO_WORDS = createWordSet('zero oh o nought naught');

export const DENOMINATORS = new Map([
  ['half', 2],
  ['third', 3],
  ['thirds', 3],
  ['quarter', 4],
  ['quarters', 4],
  ['fourth', 4],
  ['fourths', 4],
  ['tenth', 10],
  ['tenths', 10],
  ['10th', 10],
  ['10ths', 10],
]);

export const FRACTION_SYMBOLS = new Map([
  ['¼', 0.25],
  ['½', 0.5],
  ['¾', 0.75],
]);

/** After these, "to" introduces an amount, as in "round it up to point five". */
export const WORDS_BEFORE_TO_AMOUNT = createWordSet(`
  it that this time up down out close equal limited come comes came amounts
  amounted change changed round rounded rounds reduce reduced cut set bump
`);
