import fc from 'fast-check';
import {
  VOICE_CASES,
  WORKSPACE,
  parseFieldText,
  parseTranscript,
  parseTypedDraft,
} from '../../../test/parseEntries';
import { isCalendarDate } from '../dates/calendarDate';

const RUN_OPTIONS = { seed: 20270113, numRuns: 1000 };
const WORDS = [
  ...new Set(VOICE_CASES.flatMap(({ transcript }) => transcript.split(' '))),
];
// Words and signs that the grammar acts on, so that random inputs combine them often.
const GRAMMAR_WORDS =
  `an a and half of hour hours minutes point two 1.5 1/2 from to on the for
  no sorry then next entry matter case file um yesterday last Friday January 5th billable
  semicolon shortcut tc ;tc ;fu ; @ @" " @1042 @Harbor #1h #nb #timer # ( ) , . - $ constructor
  lease dispute Harbor Co Smith recall 1042`.split(/\s+/);

const wordArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...GRAMMAR_WORDS), weight: 6 },
  { arbitrary: fc.constantFrom(...WORDS), weight: 3 },
  { arbitrary: fc.string({ unit: 'binary', maxLength: 4 }), weight: 1 },
);
const inputArbitrary = fc
  .array(
    fc.tuple(wordArbitrary, fc.constantFrom(' ', ' ', ' ', ', ', '', '\n')),
    {
      maxLength: 25,
      size: 'max',
    },
  )
  .map(parts => parts.flat().join(''));

const listWordRuns = text => text.match(/[\p{L}\d]+/gu) ?? [];

function isSubsequence(words, sourceWords) {
  let sourceIndex = 0;
  return words.every(word => {
    sourceIndex = sourceWords.indexOf(word, sourceIndex) + 1;
    return sourceIndex > 0;
  });
}

describe.each([
  ['dictation', parseTranscript],
  ['typed entry', (text, changes) => [parseTypedDraft(text, changes)]],
  ['field text', parseFieldText],
])('any %s', (_, parse) => {
  function checkProperty(check) {
    fc.assert(fc.property(inputArbitrary, check), RUN_OPTIONS);
  }

  test('gives at least one draft with valid fields', () => {
    const openProjectIds = WORKSPACE.projects
      .filter(project => project.status === 'open')
      .map(project => project.id);

    checkProperty(input => {
      const drafts = parse(input);

      expect(drafts.length).toBeGreaterThan(0);
      for (const { projectId, durationMin, date } of drafts) {
        expect([null, ...openProjectIds]).toContain(projectId);
        expect(Number.isInteger(durationMin ?? 0)).toBe(true);
        expect(isCalendarDate(date)).toBe(true);
      }
    });
  });

  test('gives narratives that hold only its words, in order', () => {
    checkProperty(input => {
      const words = parse(input, { triggerWords: [] }).flatMap(draft =>
        listWordRuns(draft.narrative),
      );

      expect(isSubsequence(words, listWordRuns(input))).toBe(true);
    });
  });

  test('gives sorted spans that do not overlap', () => {
    checkProperty(input => {
      const offsets = parse(input).flatMap(({ sourceRange, spans }) => [
        sourceRange.start,
        ...spans.flatMap(({ start, end }) => [start, end]),
        sourceRange.end,
      ]);

      expect(offsets).toEqual(
        [...offsets].sort((first, second) => first - second),
      );
    });
  });
});
