import memoize from 'lodash-es/memoize';
import { foldText, includesAllTerms } from '../text/normalizeText';

/** Pairs entries with their folded narratives, which cost more to compute than to search. */
export function createSearchIndex(entries) {
  return {
    entries,
    narratives: entries.map(entry => foldText(entry.narrative)),
  };
}

/**
 * Returns a function that lists the entries of a search index that have every
 * term in their narrative or in their project's text in searchTextById.
 */
export function createEntrySearch(terms, searchTextById) {
  const getNarrativeTerms = memoize(projectId =>
    terms.filter(term => !searchTextById[projectId]?.includes(term)),
  );
  return ({ entries, narratives }) =>
    entries.filter((entry, index) =>
      includesAllTerms(narratives[index], getNarrativeTerms(entry.projectId)),
    );
}

/** Returns `[{ type: 'match', start, end }]` for the parts of text that match terms, in order. */
export function findMatchSpans(text, terms) {
  // Folding can change the length, so each folded unit keeps the offset of its source.
  const foldedUnits = text.split('').map(foldText);
  const offsets = foldedUnits.flatMap((unit, offset) =>
    Array(unit.length).fill(offset),
  );
  const foldedText = foldedUnits.join('');
  const spans = [];
  offsets.forEach((start, index) => {
    for (const term of terms) {
      if (!foldedText.startsWith(term, index)) {
        continue;
      }
      const end = offsets[index + term.length] ?? text.length;
      const lastSpan = spans.at(-1);
      if (lastSpan?.end >= start) {
        lastSpan.end = Math.max(lastSpan.end, end);
      } else {
        spans.push({ type: 'match', start, end });
      }
    }
  });
  return spans;
}
