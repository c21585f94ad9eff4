import { getServiceMethodForPreset, PRESETS_BY_STAGE } from './presets';

const PRESETS = Object.values(PRESETS_BY_STAGE).flat();

test.each([
  ['noticeOfAppeal', 'mail', 'electronic'],
  ['answerComplaint', 'personal', 'personal'],
  ['discoveryResponses', 'mail', 'mail'],
])('%s turns the service method %s into %s', (id, serviceMethod, expected) => {
  const preset = PRESETS.find(other => other.id === id);
  expect(getServiceMethodForPreset(preset, serviceMethod)).toBe(expected);
});
