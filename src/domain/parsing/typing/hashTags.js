import { parseDurationText } from '../../entries/durationText';
import { foldText } from '../../text/normalizeText';
import { isPrefixPosition } from '../../triggerWords/findTriggerWords';
import { REFERENCE_NOUNS } from '../wordLists/grammarWords';

const TAG_PATTERN = /#([.,]?[\p{L}\d]+(?:[.,:-][\p{L}\d]+)*)/gu;
const REFERENCE_NOUN_WINDOW = 20;

const WORD_TAGS = new Map([
  ['b', { type: 'billable', value: true }],
  ['billable', { type: 'billable', value: true }],
  ['nb', { type: 'billable', value: false }],
  ['nonbillable', { type: 'billable', value: false }],
  ['non-billable', { type: 'billable', value: false }],
  ['timer', { type: 'timer', value: true }],
]);

function followsReferenceNoun(text, index) {
  const words = text
    .slice(Math.max(0, index - REFERENCE_NOUN_WINDOW), index)
    .trim()
    .split(/\s+/);
  return REFERENCE_NOUNS.has(foldText(words[words.length - 1]));
}

/** A number without a unit is text in "Exhibit #4", "check #1,042" and "section #2.5". */
function isReferenceNumber(body, text, index) {
  return (
    /^\d+(?:,\d{3})*$/.test(body) ||
    (/^[1-9]\d*\.\d+$/.test(body) && followsReferenceNoun(text, index))
  );
}

function readTag(body, text, index) {
  const wordTag = WORD_TAGS.get(body.toLowerCase());
  if (wordTag || isReferenceNumber(body, text, index)) {
    return wordTag;
  }
  const minutes = parseDurationText(body);
  return minutes === null ? undefined : { type: 'duration', value: minutes };
}

/** @returns {{ type: 'duration' | 'billable' | 'timer', value, start, end }[]} */
export function findHashTags(text) {
  const tags = [];
  for (const { 0: tagText, 1: body, index } of text.matchAll(TAG_PATTERN)) {
    const followsTag = tags[tags.length - 1]?.end === index;
    const tag =
      (followsTag || isPrefixPosition(text, index)) &&
      readTag(body, text, index);
    if (tag) {
      tags.push({ ...tag, start: index, end: index + tagText.length });
    }
  }
  return tags;
}
