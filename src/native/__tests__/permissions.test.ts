import { Linking } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import { openSettings, system } from 'react-native-permissions';
import { createPermissions, mayLocate } from '../permissions';
import { runOn } from './fakePhone';

jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));
jest.mock('react-native-permissions', () => {
  const system = {};
  const byName = new Proxy({}, { get: (_target, name) => name });
  const check = name => system.held[name] ?? 'denied';
  const request = name => system.answers[name] ?? check(name);
  const each = (names, read) => Object.fromEntries(names.map(name => [name, read(name)]));
  return {
    system,
    PERMISSIONS: { ANDROID: byName, IOS: byName },
    checkMultiple: async names => each(names, check),
    async requestMultiple(names) {
      system.asked.push(names);
      return each(names, request);
    },
    checkNotifications: async () => ({ status: check('notifications') }),
    requestNotifications: async () => ({ status: request('notifications') }),
    checkLocationAccuracy: async () => system.held.accuracy ?? 'full',
    canScheduleExactAlarms: async () => check('alarms') === 'granted',
    openSettings: jest.fn(),
  };
});

const granted = (...names) => Object.fromEntries(names.map(name => [name, 'granted']));
const IOS_ALWAYS = granted('LOCATION_WHEN_IN_USE', 'LOCATION_ALWAYS');
const ANDROID_IN_USE = granted('ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION');
const ANDROID_ALWAYS = { ...ANDROID_IN_USE, ...granted('ACCESS_BACKGROUND_LOCATION') };

function setUp(os, { held = {}, answers = {}, version, locationOn = true } = {}) {
  runOn(os, version);
  isLocationEnabled.mockResolvedValue(locationOn);
  Object.assign(system, { held, answers, asked: [] });
  return createPermissions();
}

test.each([
  ['ios', 'not asked for', 'askable', {}],
  ['ios', 'refused', 'blocked', { LOCATION_WHEN_IN_USE: 'blocked' }],
  ['ios', 'while using', 'limited', granted('LOCATION_WHEN_IN_USE')],
  ['ios', 'approximate', 'limited', { ...IOS_ALWAYS, accuracy: 'reduced' }],
  ['ios', 'always', 'granted', IOS_ALWAYS],
  ['android', 'not asked for', 'askable', {}],
  ['android', 'while using', 'limited', ANDROID_IN_USE],
  ['android', 'approximate', 'limited', granted('ACCESS_COARSE_LOCATION')],
  ['android', 'always', 'granted', ANDROID_ALWAYS],
])('on %s, location %s is %s', async (os, _name, expected, held) => {
  expect(await setUp(os, { held }).check('location')).toBe(expected);
});

test('Android 9 needs no separate permission for the background', async () => {
  const permissions = setUp('android', { held: ANDROID_IN_USE, version: 28 });
  expect(await permissions.check('location')).toBe('granted');
});

test('"while using" is asked for before "always"', async () => {
  await setUp('ios', { answers: IOS_ALWAYS }).request('location');
  expect(system.asked).toEqual([['LOCATION_WHEN_IN_USE'], ['LOCATION_ALWAYS']]);
});

test('the background is not asked for after a refusal', async () => {
  await setUp('android').request('location');
  expect(system.asked).toEqual([['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']]);
});

test('"while using" is enough to locate', async () => {
  setUp('android', { held: ANDROID_IN_USE });
  expect(await mayLocate()).toBe(true);
});

describe('a permission that Android has blocked', () => {
  async function blockContacts() {
    const permissions = setUp('android', { answers: { READ_CONTACTS: 'blocked' } });
    await permissions.request('contacts');
    return permissions;
  }

  test('still reads as blocked later', async () => {
    const permissions = await blockContacts();
    expect(await permissions.check('contacts')).toBe('blocked');
  });

  test('reads as granted once it is allowed in Settings', async () => {
    const permissions = await blockContacts();
    system.held = granted('READ_CONTACTS');
    expect(await permissions.check('contacts')).toBe('granted');
  });
});

test.each([
  ['ios', 'granted'],
  ['android', 'limited'],
])('on %s, notifications without exact alarms are %s', async (os, expected) => {
  expect(await setUp(os, { held: granted('notifications') }).check('notifications')).toBe(expected);
});

test.each([
  ['notifications', {}],
  ['alarms', granted('notifications')],
])('Settings opens at %s when that is what reminders lack', async (page, held) => {
  await setUp('android', { held }).openSettings('notifications');
  expect(openSettings).toHaveBeenLastCalledWith(page);
});

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('Bluetooth on Android API %i asks for %j', async (version, expected) => {
  await setUp('android', { version }).request('bluetooth');
  expect(system.asked).toEqual([expected]);
});

test("a chosen few of an iPhone's contacts is limited", async () => {
  expect(await setUp('ios', { held: { CONTACTS: 'limited' } }).check('contacts')).toBe('limited');
});

describe('with Android’s own Location switch off', () => {
  const switchedOff = () => setUp('android', { held: ANDROID_ALWAYS, locationOn: false });

  test('location is limited although it is granted', async () => {
    expect(await switchedOff().check('location')).toBe('limited');
  });

  test('Settings opens at that switch', async () => {
    await switchedOff().openSettings('location');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});
