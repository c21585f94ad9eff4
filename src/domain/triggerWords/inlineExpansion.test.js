import { applyTextEdit } from './inlineExpansion';

const CALL = { word: 'tc', expansion: 'Call re' };
const FOLLOW_UP = { word: 'fu', expansion: 'Follow up on ;tc' };
const TRAINING = {
  word: 'cle',
  expansion: 'Training',
  defaultBillable: false,
  defaultDurationMin: 60,
};
const triggerWords = [CALL, FOLLOW_UP, TRAINING];

function edit(previousText, text, expandedSpans = []) {
  return applyTextEdit({ previousText, text, expandedSpans, triggerWords });
}

describe('applyTextEdit', () => {
  test.each([
    [';tc', ';tc ', 'Call re ', 8],
    [';TC', ';TC,', 'Call re,', 8],
    ['(;tc', '(;tc)', '(Call re)', 9],
    ['“;tc', '“;tc ', '“Call re ', 9],
    ['a ;tc rent', 'a ;tc  rent', 'a Call re  rent', 10],
    ['', ';tc and ;cle today', 'Call re and Training today', 26],
  ])(
    'expands when %j becomes %j',
    (previousText, typedText, text, cursorIndex) => {
      expect(edit(previousText, typedText)).toMatchObject({
        text,
        cursorIndex,
      });
    },
  );

  test.each([
    [';t', ';tc'],
    [';tc', ';tc-'],
    [';zzq', ';zzq '],
    ['lease;tc', 'lease;tc '],
    [';t rent', ';tc rent'],
    [';tc rent', ';tc rent '],
    [';tc  ', ';tc '],
  ])('does not expand when %j becomes %j', (previousText, text) => {
    expect(edit(previousText, text)).toEqual({
      text,
      expandedSpans: [],
      cursorIndex: null,
    });
  });

  test('records the span of an expansion', () => {
    expect(edit('a ;tc', 'a ;tc ').expandedSpans).toEqual([
      { start: 2, end: 9, triggerWord: CALL },
    ]);
  });

  test('does not expand a word inside an expansion', () => {
    const spans = [{ start: 0, end: 16, triggerWord: FOLLOW_UP }];

    expect(edit('Follow up on ;tc', 'Follow up on ;tc ', spans).text).toBe(
      'Follow up on ;tc ',
    );
  });

  test.each([
    ['typing before it', 'ab Call re x', [{ start: 3, end: 10 }]],
    ['typing after it', 'a Call re xy', [{ start: 2, end: 9 }]],
    ['typing inside it', 'a Calls re x', [{ start: 2, end: 10 }]],
    ['deleting its end', 'a Cal', [{ start: 2, end: 5 }]],
    ['deleting its start', 're x', [{ start: 0, end: 2 }]],
    ['deleting all of it', 'a  x', []],
  ])('updates a span on %s', (_, text, spans) => {
    expect(
      edit('a Call re x', text, [{ start: 2, end: 9 }]).expandedSpans,
    ).toEqual(spans);
  });
});
