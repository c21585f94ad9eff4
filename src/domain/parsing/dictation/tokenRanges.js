/** A token range is `{ start, end }`; marks are one boolean per token. */

/** The key of a token that an earlier stage consumed. It matches no word. */
export const MASKED_KEY = '*';

export function markRanges(tokens, ranges) {
  const marks = tokens.map(() => false);
  ranges.forEach(({ start, end }) => marks.fill(true, start, end));
  return marks;
}

/** Marks each mention together with its connectors. */
export function markMentions(tokens, mentions) {
  return markRanges(
    tokens,
    mentions.map(({ outerStart, outerEnd }) => ({
      start: outerStart,
      end: outerEnd,
    })),
  );
}

export function hasMark(marks, { start, end }) {
  return marks.slice(start, end).includes(true);
}

/** Returns a copy of tokens in which those in ranges have MASKED_KEY. */
export function maskTokens(tokens, ranges) {
  const marks = markRanges(tokens, ranges);
  return tokens.map((token, index) =>
    marks[index] ? { ...token, key: MASKED_KEY } : token,
  );
}

/** Returns the maximal ranges whose marks equal value. */
export function listRuns(marks, value) {
  const runs = [];
  marks.forEach((mark, index) => {
    if (mark === value && marks[index - 1] === value) {
      runs[runs.length - 1].end = index + 1;
    } else if (mark === value) {
      runs.push({ start: index, end: index + 1 });
    }
  });
  return runs;
}

/** Calls readAt(start) from left to right, and resumes at the end of each range that it returns. */
export function scanTokens(tokens, readAt) {
  const ranges = [];
  let start = 0;
  while (start < tokens.length) {
    const range = readAt(start);
    if (range) {
      ranges.push(range);
    }
    start = range ? range.end : start + 1;
  }
  return ranges;
}
