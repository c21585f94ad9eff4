import { createPhraseSet, skipPhrase, skipPhraseBackward } from './phrases';
import { tokenize } from './tokens';

const PHRASES = createPhraseSet(['[i|i_have] spent|took [about]']);

test.each([
  ['spent time', 1],
  ['I have spent about time', 4],
  ['I took, about', 2],
  ['I have time', 0],
  ['took-over', 0],
])('the phrase at the start of "%s" ends at token %i', (text, end) => {
  expect(skipPhrase(tokenize(text), 0, PHRASES)).toBe(end);
});

test.each([
  ['then I have spent', 1],
  ['I, spent', 1],
  ['I spent time', 3],
])('the phrase at the end of "%s" starts at token %i', (text, start) => {
  const tokens = tokenize(text);

  expect(skipPhraseBackward(tokens, tokens.length, PHRASES)).toBe(start);
});
