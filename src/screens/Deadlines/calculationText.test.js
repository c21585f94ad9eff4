import { createDeadlineInput } from '../../../test/createDeadlineInput';
import { computeDeadline } from '../../domain/deadlines/computeDeadline';
import { COURT_STATES } from '../../domain/deadlines/holidays';
import { PRESETS_BY_STAGE } from '../../domain/deadlines/presets';
import { createFormatter } from '../../locales/createFormatter';
import text from '../../locales/en/deadlines.json';
import { createShareText } from './calculationText';
import { describeSteps } from './stepText';

const NO_BREAK_SPACE = '\u00a0';
const formatter = createFormatter('en-US');

function createTextFor(overrides) {
  const input = createDeadlineInput(overrides);
  const result = computeDeadline(input);
  const steps = describeSteps(result.steps, formatter);
  return createShareText(
    { ...input, ...result, steps, title: 'Reply' },
    formatter,
  ).replaceAll(NO_BREAK_SPACE, ' ');
}

test('the shared text holds the result, notices, inputs and steps', () => {
  expect(
    createTextFor({
      triggerAt: '2026-06-19T10:00',
      serviceMethod: 'mail',
      state: null,
    }),
  ).toBe(`Reply
Deadline: Thu, Jul 9, 2026
E-filing ends at midnight court time; other filing, when the clerk's office closes · Rule 6(a)(4)

Cautious date: Mon, Jul 6, 2026
Some counts add the 3 service days before skipping weekends and holidays. File by this date to be on time either way.

Holiday data may be incomplete
Only federal holidays were counted, because no court state is chosen.

Trigger date: Fri, Jun 19, 2026
Period: 14 days after
Service: Mail
Court state: Not chosen
Closures: None

How it was counted
1. Fri, Jun 19
   Trigger day is not counted · Rule 6(a)(1)(A)
2. Fri, Jul 3
   Day 14, counting weekends and holidays
3. Mon, Jul 6
   3 days skipped · Rule 6(a)(1)(C)
   Fri, Jul 3: Independence Day (observed), a federal holiday · Rule 6(a)(6)(A)
   Sat, Jul 4: weekend
   Sun, Jul 5: weekend
4. Thu, Jul 9
   3 days added for mail · Rule 6(d)

Verify against local rules and court orders.`);
});

test.each([
  [
    { triggerAt: '2025-01-29T10:00' },
    "Wed, Feb 12: Lincoln's Birthday, a state holiday · Rule 6(a)(6)(C)",
  ],
  [{ closures: ['2025-03-17'] }, 'Mon, Mar 17: your closure · Rule 6(a)(3)'],
  [{ amount: 13 }, 'Sunday skipped · Rule 6(a)(1)(C)'],
  [{ amount: 2, direction: 'before' }, 'Saturday skipped, counting back'],
  [{ amount: 999 }, 'Mon, Mar 3, 2025\n   Trigger day is not counted'],
  [
    { unit: 'hours', serviceMethod: 'clerk' },
    'No service days are added to a period in hours · Rule 6(d)',
  ],
  [{ unit: 'hours', triggerAt: '2025-11-02T01:30' }, 'This time occurs twice'],
  [{ state: 'UT' }, 'Some holidays of Utah may be missing'],
])('the text for %j contains %j', (overrides, expected) => {
  expect(createTextFor(overrides)).toContain(expected);
});

test('every court state has a name', () => {
  expect(Object.keys(text.states)).toEqual(COURT_STATES);
});

test('every preset has a text', () => {
  const ids = Object.values(PRESETS_BY_STAGE)
    .flat()
    .map(preset => preset.id);
  expect(Object.keys(text.presets).sort()).toEqual(ids.sort());
});
