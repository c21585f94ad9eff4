import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPE_BY_EVENT = {
  micStart: 'impactMedium',
  micStop: 'impactLight',
  save: 'notificationSuccess',
};

export const haptics = {
  play: event => trigger(FEEDBACK_TYPE_BY_EVENT[event]),
};
