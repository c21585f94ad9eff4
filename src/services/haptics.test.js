import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['micStart', 'impactMedium'],
  ['micStop', 'impactLight'],
  ['save', 'notificationSuccess'],
])('plays %s as %s', (event, feedbackType) => {
  haptics.play(event);
  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
