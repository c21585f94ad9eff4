import last from 'lodash-es/last';
import trimEnd from 'lodash-es/trimEnd';

const SEPARATORS = ',;:.!?—–-';
const DANGLING_CHARACTERS = ' ,;:—–-';
const CLOSING_BRACKETS = { '(': ')', '[': ']' };

// Punctuation that only separated a removed phrase from what follows; ".5" and ";word" are text.
const LEADING_SEPARATORS_PATTERN = /^(?:[\s,:!?—–]|[.;-](?![\w]))+/;

/** Splits text at the edits that remove something, and applies those that replace something. */
function listKeptPieces(text, edits) {
  const pieces = [''];
  let index = 0;
  for (const { start, end, replacement } of edits) {
    pieces[pieces.length - 1] += text.slice(index, start) + (replacement ?? '');
    if (replacement === undefined) {
      // A removed bracket may close one that stays, as in "notice (lease dispute) 2 hours".
      pieces.push(...(text.slice(start, end).match(/[()[\]]/g) ?? []), '');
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
  const endsWithRemoval =
    pieces.length > 1 &&
    last(pieces).replace(LEADING_SEPARATORS_PATTERN, '') === '';
  return endsWithRemoval
    ? trimEnd(
        pieces.slice(0, -1).reduce(joinPieces).trim(),
        DANGLING_CHARACTERS,
      )
    : pieces.reduce(joinPieces).trim();
}
