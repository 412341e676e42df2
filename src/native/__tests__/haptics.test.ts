import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['picked', 'selection'],
  ['succeeded', 'notificationSuccess'],
  ['failed', 'notificationError'],
])("%s is felt as the system's %s", (intent, feel) => {
  haptics[intent]();
  expect(trigger).toHaveBeenLastCalledWith(feel);
});
