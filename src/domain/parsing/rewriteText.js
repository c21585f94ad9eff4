const SEPARATORS = ',;:.!?—–-';
const CLOSING_BRACKETS = { '(': ')', '[': ']' };

// Punctuation that only separated a removed phrase from what follows; ".5" and ";word" are text.
const LEADING_SEPARATORS_PATTERN = /^(?:[\s,:!?—–]|[.;-](?![\w]))+/;

function trimEndSeparators(text, separators) {
  let end = text.length;
  while (
    end > 0 &&
    (separators.includes(text[end - 1]) || /\s/.test(text[end - 1]))
  ) {
    end -= 1;
  }
  return text.slice(0, end);
}

/** Splits text at the edits that remove something, and applies those that replace something. */
function listKeptPieces(text, edits) {
  const pieces = [''];
  let index = 0;
  for (const { start, end, replacement } of edits) {
    pieces[pieces.length - 1] += text.slice(index, start) + (replacement ?? '');
    if (replacement === undefined) {
      pieces.push('');
    }
    index = Math.max(index, end);
  }
  pieces[pieces.length - 1] += text.slice(index);
  return pieces;
}

/** Joins the text on both sides of a removed phrase, with at most one separator and no empty brackets. */
function joinPieces(leftPiece, rightPiece) {
  let left = leftPiece.trimEnd();
  let right = rightPiece.trimStart();
  if (right && CLOSING_BRACKETS[left.slice(-1)] === right[0]) {
    left = left.slice(0, -1).trimEnd();
    right = right.slice(1).trimStart();
  }
  const words = right.replace(LEADING_SEPARATORS_PATTERN, '');
  if (left === '' || CLOSING_BRACKETS[left.slice(-1)]) {
    return left + words;
  }
  if (SEPARATORS.includes(left.slice(-1))) {
    return `${left} ${words}`;
  }
  return /^[,;:.!?)\]](?!\w)/.test(right) ? left + right : `${left} ${right}`;
}

/**
 * Applies edits, sorted by start, to text. An edit is `{ start, end, replacement? }`;
 * without a replacement it removes its characters and the punctuation left dangling.
 */
export function rewriteText(text, edits) {
  const pieces = listKeptPieces(text, edits);
  const rewrittenText = pieces.reduce(joinPieces).trim();
  const endsWithRemoval =
    pieces.length > 1 &&
    pieces[pieces.length - 1].replace(LEADING_SEPARATORS_PATTERN, '') === '';
  return endsWithRemoval
    ? trimEndSeparators(rewrittenText, ',;:—–-')
    : rewrittenText;
}
