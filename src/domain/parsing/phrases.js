/**
 * Word and phrase lists. Entries are token keys: lowercase and without
 * apostrophes. In a phrase, `a|b` is a choice and `[a|b]` an optional choice;
 * `_` joins the words of one choice, as in `[i|i_have] spent`.
 */
import once from 'lodash-es/once';

export function createWordSet(words) {
  return new Set(words.trim().split(/\s+/));
}

// A state is `{ word, nextStates }`: a word that may come next, and what may follow that word.
const END_STATE = { word: null, nextStates: [] };

/** Returns the states in which a match of phrase starts. order is applied to its parts and words. */
function compilePhrase(phrase, order) {
  return order(phrase.split(' ')).reduceRight(
    (nextStates, part) => {
      const isOptional = part.startsWith('[');
      const choices = (isOptional ? part.slice(1, -1) : part).split('|');
      const states = choices.flatMap(choice =>
        order(choice.split('_')).reduceRight(
          (laterStates, word) => [{ word, nextStates: laterStates }],
          nextStates,
        ),
      );
      return isOptional ? states.concat(nextStates) : states;
    },
    [END_STATE],
  );
}

/** Maps the first word of each phrase to the states that follow it. */
function compilePhrases(phrases, order) {
  const statesByWord = new Map();
  for (const { word, nextStates } of phrases.flatMap(phrase =>
    compilePhrase(phrase, order),
  )) {
    statesByWord.set(word, nextStates.concat(statesByWord.get(word) ?? []));
  }
  return statesByWord;
}

/** The phrases are compiled on first use, to keep that out of the app's start. */
export function createPhraseSet(phrases) {
  return {
    getForwardStates: once(() => compilePhrases(phrases, items => items)),
    getBackwardStates: once(() =>
      compilePhrases(phrases, items => items.reverse()),
    ),
  };
}

function advanceStates(states, key) {
  const nextStates = states
    .filter(state => state.word === key)
    .flatMap(state => state.nextStates);
  return nextStates.length > 0 ? nextStates : undefined;
}

/** Returns the end of the longest phrase that starts at start, or start when there is none. A phrase contains no pause. */
export function skipPhrase(tokens, start, phraseSet) {
  let states = phraseSet.getForwardStates().get(tokens[start]?.key);
  let end = start;
  for (let index = start + 1; states; index += 1) {
    if (states.includes(END_STATE) && !tokens[index]?.isJoined) {
      end = index;
    }
    states = tokens[index]?.followsPause
      ? undefined
      : advanceStates(states, tokens[index]?.key);
  }
  return end;
}

/** Returns the start of the longest phrase that ends at end and starts at minStart or later, or end when there is none. */
export function skipPhraseBackward(tokens, end, phraseSet, minStart = 0) {
  let states = phraseSet.getBackwardStates().get(tokens[end - 1]?.key);
  let start = end;
  for (let index = end - 1; states && index >= minStart; index -= 1) {
    if (states.includes(END_STATE) && !tokens[index].isJoined) {
      start = index;
    }
    states = tokens[index].followsPause
      ? undefined
      : advanceStates(states, tokens[index - 1]?.key);
  }
  return start;
}

/** Returns the token range of each occurrence of a phrase, without overlaps. */
export function findPhrases(tokens, phraseSet) {
  const ranges = [];
  let start = 0;
  while (start < tokens.length) {
    const end = skipPhrase(tokens, start, phraseSet);
    if (end > start && !tokens[start].isJoined) {
      ranges.push({ start, end });
    }
    start = Math.max(end, start + 1);
  }
  return ranges;
}
