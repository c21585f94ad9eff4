/** The panel's switches. They live in localStorage, which the panel and every device frame share. */
export const CONTROLS = {
  microphone: {
    label: 'Microphone',
    values: ['granted', 'undetermined', 'denied', 'unsupported'],
  },
  speechFault: {
    label: 'Speech fault',
    values: [
      'none',
      'interrupted',
      'modelMissing',
      'unsupportedLocale',
      'failed',
    ],
  },
  notifications: { label: 'Notifications', values: ['granted', 'denied'] },
  storageFault: { label: 'Storage fault', values: ['none', 'read', 'write'] },
  shareFault: { label: 'Share fault', values: ['none', 'failed'] },
  cloudFault: {
    label: 'Cloud fault',
    values: ['none', 'slow', 'unreachable', 'refusing', 'full'],
  },
};

const SAMPLE_DICTATION =
  'Point five on the Lease Dispute, reviewed the draft lease';

export function getControl(name) {
  const defaultValue =
    name === 'dictation' ? SAMPLE_DICTATION : CONTROLS[name].values[0];
  return localStorage.getItem(`control:${name}`) ?? defaultValue;
}

export function setControl(name, value) {
  localStorage.setItem(`control:${name}`, value);
}

/** Returns the selected fault, or null. */
export function getFault(name) {
  const fault = getControl(name);
  return fault === 'none' ? null : fault;
}
