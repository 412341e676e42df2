import { createStore } from 'zustand/vanilla';
import { standInLight } from '../../../dev/standIns/light';
import { NEW_PHONE } from '../../../dev/standIns/simulatedPhone';
import { LIGHT_PROFILE } from '../../../domain/signalLight';
import { SECOND } from '../../../domain/time';
import { memoryStorage } from '../../../test/fakes/memoryStorage';
import { openPreferenceStore } from '../../stores/preferenceStore';
import { createSignalLight } from '../signalLight';

jest.useFakeTimers();

const after = seconds => new Promise(resolve => setTimeout(resolve, seconds * SECOND));

async function pairedLight(radioChanges = {}) {
  const phone = createStore(() => NEW_PHONE);
  const preferences = await openPreferenceStore(memoryStorage());
  await preferences.set({ signalDevice: { bleId: 'light', label: 'Light' } });
  const notifier = { show: jest.fn() };
  const light = createSignalLight({
    bluetooth: { ...standInLight(phone), ...radioChanges },
    permissions: { request: async () => 'granted' },
    clock: Date,
    notifier,
    preferences,
  });
  return { light, notifier, phone, preferences };
}

test('a light that is switched off is “not reachable” within 10 seconds', async () => {
  const { light, phone } = await pairedLight();
  phone.setState({ lightPowered: false });

  void light.send('test');
  await jest.advanceTimersByTimeAsync(10 * SECOND);

  expect(light.store.getState()).toMatchObject({ problem: 'notReachable', busy: false });
});

test('one deadline covers the whole command, however its steps share the time', async () => {
  const { light } = await pairedLight({ connect: () => after(6), writeByte: () => after(6) });

  void light.send('on');
  await jest.advanceTimersByTimeAsync(10 * SECOND);

  expect(light.store.getState().problem).toBe('notReachable');
});

test('a connection that comes after the deadline switches nothing on', async () => {
  const { light, phone } = await pairedLight({ connect: () => after(12) });

  void light.send('on');
  await jest.advanceTimersByTimeAsync(20 * SECOND);

  expect(phone.getState().lightLevel).toBe(LIGHT_PROFILE.levels.off);
});

test('a light whose battery cannot be read stays on', async () => {
  const { light, phone } = await pairedLight({
    readByte: () => Promise.reject(new Error('No such service')),
  });
  await light.send('on');
  expect(phone.getState().lightLevel).toBe(LIGHT_PROFILE.levels.on);
});

test('losing a light that is on brings a notification', async () => {
  const { light, notifier, phone } = await pairedLight();
  await light.send('on');

  phone.setState({ lightPowered: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(notifier.show).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Signal light lost' }),
  );
});

test('a command stores the battery level and when the light was seen', async () => {
  const { light, preferences } = await pairedLight();
  await light.send('off');
  expect(preferences.getState().signalDevice).toMatchObject({
    lastBatteryPct: 87,
    lastSeenAt: new Date().toISOString(),
  });
});

test('a scan that finds nothing says so', async () => {
  const { light, phone } = await pairedLight();
  phone.setState({ lightPowered: false });

  void light.scan();
  await jest.advanceTimersByTimeAsync(10 * SECOND);

  expect(light.store.getState()).toMatchObject({ problem: 'nothingFound', busy: false });
});
