import { createStore, type StoreApi } from 'zustand/vanilla';
import { LIGHT_PROFILE, type SignalDevice } from '../../domain/signalLight';
import { SECOND, toInstant } from '../../domain/time';
import { i18n } from '../i18n';
import type { PreferenceStore } from '../stores/preferenceStore';
import type { Adapters } from '../types/adapters';
import type { NearbyDevice } from '../types/bluetooth';
import { isAllowed } from '../types/permissions';
import { withDeadline, type InTime } from './deadline';
import { inBackground } from './inBackground';

// Just under the promised 10 s, so that "Not reachable" is on screen by then.
const DEADLINE = 9.5 * SECOND;
const FLASH_FOR = 1.5 * SECOND;
const SCAN_FOR = 4 * SECOND;

const { alertLevel, batteryLevel, levels } = LIGHT_PROFILE;

type LightCommand = keyof typeof levels;

export interface LightState {
  busy: boolean;
  found: NearbyDevice[];
  connected: boolean;
  on: boolean;
  problem?: 'denied' | 'bluetoothOff' | 'nothingFound' | 'notReachable' | 'lost';
}

export interface SignalLight {
  store: StoreApi<LightState>;
  scan(): Promise<void>;
  pair(nearby: NearbyDevice): Promise<void>;
  send(command: LightCommand): Promise<void>;
  forget(): Promise<void>;
  disconnect(): Promise<void>;
}

interface Dependencies extends Pick<
  Adapters,
  'bluetooth' | 'clock' | 'device' | 'notifier' | 'permissions'
> {
  preferences: PreferenceStore;
  userId: string;
}

const pause = (span: number): Promise<void> => new Promise(resolve => setTimeout(resolve, span));

export function createSignalLight(dependencies: Dependencies): SignalLight {
  const { bluetooth, clock, device, notifier, permissions, preferences, userId } = dependencies;
  const store = createStore<LightState>(() => ({
    busy: false,
    found: [],
    connected: false,
    on: false,
  }));

  /** Runs one piece of work on the radio, or says why that cannot be done. */
  async function onRadio(work: (inTime: InTime) => Promise<void>): Promise<void> {
    if (store.getState().busy) return;
    store.setState({ busy: true, problem: undefined });
    try {
      if (!isAllowed(await permissions.request('bluetooth')))
        return store.setState({ problem: 'denied' });
      await withDeadline(DEADLINE, async inTime => {
        if (await inTime(bluetooth.isOn())) await work(inTime);
        else store.setState({ problem: 'bluetoothOff' });
      });
    } catch {
      store.setState({ problem: 'notReachable', on: false });
    } finally {
      // The light goes out when the connection drops, so it is held for as long as the light is on.
      if (!store.getState().on) await disconnect();
      store.setState({ busy: false });
    }
  }

  async function disconnect(): Promise<void> {
    const { signalDevice } = preferences.getState();
    store.setState({ connected: false, on: false });
    if (signalDevice) await bluetooth.disconnect(signalDevice.bleId);
  }

  function onLost(): void {
    const wasOn = store.getState().on;
    store.setState({ connected: false, on: false, problem: wasOn ? 'lost' : undefined });
    const notice = { id: 'light-lost', ...i18n.t('light.problems.lost', { returnObjects: true }) };
    if (wasOn) void inBackground(notifier.show(notice));
  }

  async function deliver(
    light: SignalDevice,
    command: LightCommand,
    inTime: InTime,
  ): Promise<void> {
    if (!store.getState().connected) await inTime(bluetooth.connect(light.bleId, onLost));
    await inTime(bluetooth.writeByte(light.bleId, alertLevel, levels[command]));
    store.setState({ connected: true, on: command === 'on' });

    // Nothing about the battery may fail the command, as that would put out a light that is on.
    const lastBatteryPct = await inTime(bluetooth.readByte(light.bleId, batteryLevel)).catch(
      () => light.lastBatteryPct,
    );
    const signalDevice = { ...light, lastBatteryPct, lastSeenAt: toInstant(clock.now()) };
    await inBackground(preferences.set({ signalDevice }));

    if (command === 'test') {
      await inTime(pause(FLASH_FOR));
      await inTime(bluetooth.writeByte(light.bleId, alertLevel, levels.off));
    }
  }

  async function send(command: LightCommand): Promise<void> {
    const { signalDevice } = preferences.getState();
    if (signalDevice) await onRadio(inTime => deliver(signalDevice, command, inTime));
  }

  async function listen(): Promise<void> {
    const found = new Map<string, NearbyDevice>();
    const stop = bluetooth.scan(
      alertLevel.service,
      nearby => found.set(nearby.id, nearby),
      console.warn,
    );
    await pause(SCAN_FOR);
    stop();
    store.setState({
      found: [...found.values()],
      problem: found.size > 0 ? undefined : 'nothingFound',
    });
  }

  return {
    store,
    send,
    disconnect,
    scan: () => onRadio(listen),
    async pair({ id: bleId, name }) {
      const label = name ?? i18n.t('light.unnamed');
      await preferences.set({ signalDevice: { id: device.newId(), userId, bleId, label } });
      store.setState({ found: [] });
      // Harmless to a light that is off, and it brings the battery level.
      await send('off');
    },
    async forget() {
      await disconnect();
      await preferences.set({ signalDevice: undefined });
      store.setState({ problem: undefined });
    },
  };
}
