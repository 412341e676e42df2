import { BleManager, State, type Subscription } from 'react-native-ble-plx';
import type { Bluetooth } from '../types/bluetooth';

// Hermes has both, but React Native's typings leave them out.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

const UNSETTLED = [State.Unknown, State.Resetting];

export function createBluetooth(): Bluetooth {
  const lossWatches = new Map<string, Subscription>();
  let manager: BleManager | undefined;

  // Made on first use, because making it is what shows iOS's Bluetooth prompt.
  function radio(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  function stopWatching(deviceId: string): void {
    lossWatches.get(deviceId)?.remove();
    lossWatches.delete(deviceId);
  }

  async function disconnect(deviceId: string): Promise<void> {
    stopWatching(deviceId);
    // The library rejects when there is no connection, which is the state that we want.
    await manager?.cancelDeviceConnection(deviceId).catch(() => undefined);
  }

  async function connect(deviceId: string, onLost: () => void): Promise<void> {
    let connected = false;
    stopWatching(deviceId);
    const watch = radio().onDeviceDisconnected(deviceId, () => {
      if (!connected) return;
      stopWatching(deviceId);
      onLost();
    });
    lossWatches.set(deviceId, watch);

    await radio().connectToDevice(deviceId);
    await radio().discoverAllServicesAndCharacteristicsForDevice(deviceId);
    connected = true;
  }

  return {
    connect,
    disconnect,

    isOn: () =>
      new Promise(resolve => {
        const watch = radio().onStateChange(state => {
          if (UNSETTLED.includes(state)) return;
          watch.remove();
          resolve(state === State.PoweredOn);
        }, true);
      }),

    scan(service, onFound, onError) {
      radio()
        .startDeviceScan([service], null, (error, device) => {
          if (error) onError(error);
          else if (device) onFound({ id: device.id, name: device.localName ?? device.name });
        })
        .catch(onError);
      return () => void radio().stopDeviceScan().catch(onError);
    },

    async readByte(deviceId, { service, characteristic }) {
      const read = await radio().readCharacteristicForDevice(deviceId, service, characteristic);
      if (!read.value) throw new Error('The device answered with no value.');
      return atob(read.value).charCodeAt(0);
    },

    async writeByte(deviceId, { service, characteristic }, value) {
      await radio().writeCharacteristicWithoutResponseForDevice(
        deviceId,
        service,
        characteristic,
        btoa(String.fromCharCode(value)),
      );
    },
  };
}
