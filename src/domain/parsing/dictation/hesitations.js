import { findPhrases } from '../phrases';
import { getCharacterRange } from '../tokens';
import { CONNECTOR_WORDS } from '../wordLists/connectors';
import { HESITATIONS, WORDS_BEFORE_YOU_KNOW } from '../wordLists/grammarWords';

/** "UM coverage", "Mr. Um", "9 mm" and "let you know" are no hesitations. */
function isHesitation(tokens, start) {
  const { key, text, followsPause } = tokens[start];
  const previousKey = followsPause ? '' : (tokens[start - 1]?.key ?? '');
  if (key === 'you') {
    return !WORDS_BEFORE_YOU_KNOW.has(previousKey);
  }
  return (
    text !== text.toUpperCase() &&
    !/^(?:mr|mrs|ms|dr)$/.test(previousKey) &&
    !(key === 'mm' && /\d/.test(previousKey))
  );
}

/**
 * Takes hesitations out of tokens, so that later stages see whole phrases.
 * @returns {{ tokens, hesitationRanges }} The ranges are character offsets.
 */
export function removeHesitations(tokens) {
  const hesitations = findPhrases(tokens, HESITATIONS).filter(({ start }) =>
    isHesitation(tokens, start),
  );
  const keptTokens = [];
  let index = 0;
  function keepTokensUntil(end) {
    const previousToken = keptTokens[keptTokens.length - 1];
    const run = tokens.slice(index, end);
    // The commas in "on, uh, the lease" do not end a phrase.
    if (run[0] && previousToken && CONNECTOR_WORDS.has(previousToken.key)) {
      run[0] = { ...run[0], followsPause: run[0].gap.includes('.') };
    }
    keptTokens.push(...run);
  }
  for (const { start, end } of hesitations) {
    keepTokensUntil(start);
    index = end;
  }
  keepTokensUntil(tokens.length);
  return {
    tokens: keptTokens,
    hesitationRanges: hesitations.map(range =>
      getCharacterRange(tokens, range),
    ),
  };
}
