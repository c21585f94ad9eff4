import { resolveBillable } from './billable';

const settings = { defaultBillable: true };

test.each([
  [
    'an explicit status over a trigger word',
    { explicitBillable: false, triggerBillable: true },
  ],
  [
    'a trigger word over the project',
    { triggerBillable: false, project: { defaultBillable: true } },
  ],
  ['the project over the setting', { project: { defaultBillable: false } }],
  [
    'the setting when nothing else is set',
    {
      project: { defaultBillable: null },
      settings: { defaultBillable: false },
    },
  ],
])('prefers %s', (description, sources) => {
  expect(resolveBillable({ settings, ...sources })).toBe(false);
});
