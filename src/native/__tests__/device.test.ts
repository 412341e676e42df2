import { getBatteryLevel } from 'react-native-device-info';
import { idField } from '../../../domain/fields';
import { createDevice } from '../device';
import { launchIn } from './fakePhone';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-device-info', () => ({ getBatteryLevel: jest.fn() }));
jest.mock('react-native-localize', () => ({}));

test.each([
  [0.759999, 76],
  [0, 0],
  [-1, undefined],
])('a battery level of %d is %s per cent', async (level, expected) => {
  getBatteryLevel.mockResolvedValue(level);
  expect(await createDevice().batteryPct()).toBe(expected);
});

test('a battery that cannot be read is unknown', async () => {
  getBatteryLevel.mockRejectedValue(new Error('No battery service'));
  expect(await createDevice().batteryPct()).toBeUndefined();
});

test('a new id is one that the server accepts', () => {
  expect(idField('id').isValidSync(createDevice().newId())).toBe(true);
});

test('only coming to the front is reported', async () => {
  const moveTo = launchIn('active');
  const listener = jest.fn();
  createDevice().onForeground(listener);
  for (const state of ['inactive', 'background', 'active']) await moveTo(state);
  expect(listener).toHaveBeenCalledTimes(1);
});
