import { createStore, type StoreApi } from 'zustand/vanilla';
import { LIGHT_PROFILE, type SignalDevice } from '../../domain/signalLight';
import { SECOND, toInstant } from '../../domain/time';
import { i18n } from '../i18n';
import type { PreferenceStore } from '../stores/preferenceStore';
import type { Adapters } from '../types/adapters';
import type { NearbyDevice } from '../types/bluetooth';
import { isAllowed } from '../types/permissions';

// Just under the promised 10 s, so that "Not reachable" is on screen by then.
const DEADLINE = 9.5 * SECOND;
const FLASH_FOR = 1.5 * SECOND;
const SCAN_FOR = 8 * SECOND;

export type LightCommand = keyof typeof LIGHT_PROFILE.levels;
type LightProblem = 'denied' | 'bluetoothOff' | 'nothingFound' | 'notReachable' | 'lost';

export interface LightState {
  busyWith?: LightCommand | 'scan';
  found: NearbyDevice[];
  connected: boolean;
  on: boolean;
  problem?: LightProblem;
}

export interface SignalLight {
  store: StoreApi<LightState>;
  scan(): Promise<void>;
  pair(nearby: NearbyDevice): Promise<void>;
  send(command: LightCommand): Promise<void>;
  forget(): Promise<void>;
  close(): Promise<void>;
}

interface Dependencies extends Pick<
  Adapters,
  'bluetooth' | 'clock' | 'device' | 'notifier' | 'permissions'
> {
  preferences: PreferenceStore;
  userId: string;
}

const pause = (span: number): Promise<void> => new Promise(resolve => setTimeout(resolve, span));

/** Runs `steps`, each wrapped in `inTime`, which rejects once their shared deadline has passed. */
async function withDeadline(
  steps: (inTime: <Result>(step: Promise<Result>) => Promise<Result>) => Promise<void>,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const expired = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('The light did not answer in time')), DEADLINE);
  });
  await steps(step => Promise.race([expired, step])).finally(() => clearTimeout(timer));
}

export function createSignalLight(dependencies: Dependencies): SignalLight {
  const { bluetooth, clock, device, notifier, permissions, preferences, userId } = dependencies;
  const { alertLevel, batteryLevel, levels } = LIGHT_PROFILE;
  const store = createStore<LightState>(() => ({ found: [], connected: false, on: false }));
  let stopScan: (() => void) | undefined;

  /** Marks the light busy, or says why the radio cannot be used. */
  async function begin(work: LightState['busyWith']): Promise<boolean> {
    if (store.getState().busyWith) return false;
    store.setState({ busyWith: work, problem: undefined });
    const allowed = isAllowed(await permissions.request('bluetooth'));
    if (!allowed) store.setState({ busyWith: undefined, problem: 'denied' });
    return allowed;
  }

  async function letGo(): Promise<void> {
    const { signalDevice } = preferences.getState();
    store.setState({ connected: false, on: false });
    if (signalDevice) await bluetooth.disconnect(signalDevice.bleId);
  }

  function onLost(): void {
    const wasOn = store.getState().on;
    store.setState({ connected: false, on: false, problem: wasOn ? 'lost' : undefined });
    if (wasOn)
      void notifier.show({
        id: 'light-lost',
        ...i18n.t('light.problems.lost', { returnObjects: true }),
      });
  }

  const deliver = (light: SignalDevice, command: LightCommand): Promise<void> =>
    withDeadline(async inTime => {
      if (!(await inTime(bluetooth.isOn()))) return store.setState({ problem: 'bluetoothOff' });
      if (!store.getState().connected) await inTime(bluetooth.connect(light.bleId, onLost));
      store.setState({ connected: true });

      await inTime(bluetooth.writeByte(light.bleId, alertLevel, levels[command]));
      store.setState({ on: command === 'on' });

      // A battery that cannot be read must not put out a light that is on.
      const lastBatteryPct = await inTime(bluetooth.readByte(light.bleId, batteryLevel)).catch(
        () => light.lastBatteryPct,
      );
      await preferences.set({
        signalDevice: { ...light, lastBatteryPct, lastSeenAt: toInstant(clock.now()) },
      });

      if (command === 'test') {
        await inTime(pause(FLASH_FOR));
        await inTime(bluetooth.writeByte(light.bleId, alertLevel, levels.off));
      }
    });

  async function send(command: LightCommand): Promise<void> {
    const { signalDevice } = preferences.getState();
    if (!signalDevice || !(await begin(command))) return;
    await deliver(signalDevice, command).catch(() =>
      store.setState({ problem: 'notReachable', on: false }),
    );
    store.setState({ busyWith: undefined });
    // The light goes out when the connection drops, so it is held for as long as the light is on.
    if (!store.getState().on) await letGo();
  }

  function endScan(): void {
    stopScan?.();
    stopScan = undefined;
    store.setState(({ found }) => ({
      busyWith: undefined,
      problem: found.length ? undefined : 'nothingFound',
    }));
  }

  function onFound(nearby: NearbyDevice): void {
    const { found } = store.getState();
    if (!found.some(({ id }) => id === nearby.id)) store.setState({ found: [...found, nearby] });
  }

  return {
    store,
    send,
    async scan() {
      if (!(await begin('scan'))) return;
      store.setState({ found: [] });
      if (!(await bluetooth.isOn()))
        return store.setState({ busyWith: undefined, problem: 'bluetoothOff' });
      const timer = setTimeout(endScan, SCAN_FOR);
      const stopRadio = bluetooth.scan(alertLevel.service, onFound, endScan);
      stopScan = () => {
        clearTimeout(timer);
        stopRadio();
      };
    },
    async pair({ id: bleId, name }) {
      endScan();
      const label = name ?? i18n.t('light.unnamed');
      await preferences.set({ signalDevice: { id: device.newId(), userId, bleId, label } });
      store.setState({ found: [] });
      await send('off');
    },
    async forget() {
      await letGo();
      await preferences.set({ signalDevice: undefined });
      store.setState({ problem: undefined });
    },
    async close() {
      stopScan?.();
      if (store.getState().connected) await letGo();
    },
  };
}
