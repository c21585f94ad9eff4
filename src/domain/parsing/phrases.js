/**
 * Word and phrase lists. Entries are token keys: lowercase and without
 * apostrophes. In a phrase, `a|b` is a choice and `[a|b]` an optional choice;
 * `_` joins the words of one choice, as in `[i|i_have] spent`.
 */
import once from 'lodash-es/once';

export function createWordSet(words) {
  return new Set(words.trim().split(/\s+/));
}

function expandPhrase(phrase) {
  return phrase.split(' ').reduce(
    (sequences, part) => {
      const isOptional = part.startsWith('[');
      const choices = (isOptional ? part.slice(1, -1) : part).split('|');
      const longerSequences = sequences.flatMap(sequence =>
        choices.map(choice => sequence.concat(choice.split('_'))),
      );
      return isOptional ? sequences.concat(longerSequences) : longerSequences;
    },
    [[]],
  );
}

function createTrie(sequences) {
  const root = { children: new Map(), isEnd: false };
  for (const sequence of sequences) {
    let node = root;
    for (const word of sequence) {
      if (!node.children.has(word)) {
        node.children.set(word, { children: new Map(), isEnd: false });
      }
      node = node.children.get(word);
    }
    node.isEnd = true;
  }
  return root;
}

/** The tries are built on first use, to keep them out of the app's start. */
export function createPhraseSet(phrases) {
  const listSequences = () => phrases.flatMap(expandPhrase);
  return {
    getForwardTrie: once(() => createTrie(listSequences())),
    getBackwardTrie: once(() =>
      createTrie(listSequences().map(sequence => sequence.reverse())),
    ),
  };
}

/** Returns the end of the longest phrase that starts at start, or start when there is none. A phrase contains no pause. */
export function skipPhrase(tokens, start, phraseSet, maxEnd = tokens.length) {
  let node = phraseSet.getForwardTrie();
  let end = start;
  for (let index = start; index < maxEnd; index += 1) {
    node = node.children.get(tokens[index].key);
    if (!node || (index > start && tokens[index].followsPause)) {
      break;
    }
    if (node.isEnd && !tokens[index + 1]?.isJoined) {
      end = index + 1;
    }
  }
  return end;
}

/** Returns the start of the longest phrase that ends at end, or end when there is none. */
export function skipPhraseBackward(tokens, end, phraseSet, minStart = 0) {
  let node = phraseSet.getBackwardTrie();
  let start = end;
  for (let index = end - 1; index >= minStart; index -= 1) {
    node = node.children.get(tokens[index].key);
    if (!node || (index < end - 1 && tokens[index + 1].followsPause)) {
      break;
    }
    if (node.isEnd && !tokens[index].isJoined) {
      start = index;
    }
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
