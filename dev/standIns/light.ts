import { LIGHT_PROFILE } from '../../domain/signalLight';
import type { Bluetooth } from '../../src/types/bluetooth';
import type { SimulatedPhone } from './simulatedPhone';

const LIGHT = { id: 'simulated-light', name: 'Simulated light' };
const BATTERY_PCT = 87;

/** Like a real one, it leaves a connection attempt hanging when unpowered, and goes out when let go. */
export function standInLight(phone: SimulatedPhone): Bluetooth {
  let stopWatching: (() => void) | undefined;
  const isReachable = (): boolean => phone.getState().bluetooth && phone.getState().lightPowered;

  async function disconnect(): Promise<void> {
    stopWatching?.();
    phone.setState({ lightLevel: LIGHT_PROFILE.levels.off });
  }

  return {
    disconnect,
    isOn: async () => phone.getState().bluetooth,
    scan(_service, onFound) {
      const timer = setInterval(() => isReachable() && onFound(LIGHT), 300);
      return () => clearInterval(timer);
    },
    async connect(_deviceId, onLost) {
      if (!isReachable()) await new Promise(() => {});
      stopWatching = phone.subscribe(() => {
        if (!isReachable()) void disconnect().then(onLost);
      });
    },
    readByte: async () => BATTERY_PCT,
    writeByte: async (_deviceId, _to, lightLevel) => phone.setState({ lightLevel }),
  };
}
