import { getPresetInputs, PRESETS } from './presets';

function findPreset(id) {
  return PRESETS.find(preset => preset.id === id);
}

test('a preset fills the period', () => {
  expect(
    getPresetInputs(findPreset('expertDisclosures'), 'personal'),
  ).toMatchObject({ amount: 90, unit: 'days', direction: 'before' });
});

test('a period that runs from entry turns off service by mail', () => {
  expect(getPresetInputs(findPreset('noticeOfAppeal'), 'mail')).toMatchObject({
    allowsServiceDays: false,
    serviceMethod: 'electronic',
  });
});

test('a period that runs from service keeps service by mail', () => {
  expect(
    getPresetInputs(findPreset('discoveryResponses'), 'mail'),
  ).toMatchObject({ allowsServiceDays: true, serviceMethod: 'mail' });
});
