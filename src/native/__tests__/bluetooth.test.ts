import { BleManager } from 'react-native-ble-plx';
import { createBluetooth } from '../bluetooth';
import { settle } from './fakePhone';

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(),
  State: { Unknown: 'Unknown', Resetting: 'Resetting', PoweredOn: 'PoweredOn' },
}));

const LEVEL = { service: 'battery', characteristic: 'level' };

function createEvent() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

function setUp() {
  const state = createEvent();
  const drop = createEvent();
  const manager = {
    onStateChange: state.listen,
    onDeviceDisconnected: (_id, listener) => drop.listen(listener),
    connectToDevice: jest.fn(async () => {}),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {}),
    cancelDeviceConnection: jest.fn(async () => drop.emit()),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    readCharacteristicForDevice: jest.fn(),
    writeCharacteristicWithoutResponseForDevice: jest.fn(),
  };
  BleManager.mockReset().mockReturnValue(manager);
  return { bluetooth: createBluetooth(), manager, state, drop, listener: jest.fn() };
}

test('the radio is left alone until it is used, since iOS would prompt', () => {
  setUp();
  expect(BleManager).not.toHaveBeenCalled();
});

test.each([
  ['PoweredOn', true],
  ['PoweredOff', false],
  ['Unsupported', false],
])('isOn waits for the state to settle as %s', async (settled, expected) => {
  const { bluetooth, state } = setUp();
  const isOn = bluetooth.isOn();
  state.emit('Unknown');
  state.emit(settled);
  expect(await isOn).toBe(expected);
});

test('a scan reports the name that a device advertises', () => {
  const { bluetooth, manager, listener } = setUp();
  bluetooth.scan('alert', listener, jest.fn());
  manager.startDeviceScan.mock.lastCall[2](null, { id: 'a', name: null, localName: 'Stern light' });
  expect(listener).toHaveBeenCalledWith({ id: 'a', name: 'Stern light' });
});

test('a scan that cannot start reports why', async () => {
  const { bluetooth, manager, listener } = setUp();
  manager.startDeviceScan.mockRejectedValue(new Error('Powered off'));
  bluetooth.scan('alert', jest.fn(), listener);
  await settle();
  expect(listener).toHaveBeenCalledWith(new Error('Powered off'));
});

test('a scan can be stopped', () => {
  const { bluetooth, manager } = setUp();
  bluetooth.scan('alert', jest.fn(), jest.fn())();
  expect(manager.stopDeviceScan).toHaveBeenCalled();
});

test('a lost connection is reported once', async () => {
  const { bluetooth, drop, listener } = setUp();
  await bluetooth.connect('a', listener);
  drop.emit();
  drop.emit();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('disconnecting is not reported as a loss', async () => {
  const { bluetooth, listener } = setUp();
  await bluetooth.connect('a', listener);
  await bluetooth.disconnect('a');
  expect(listener).not.toHaveBeenCalled();
});

test('a connection that was never made rejects and is not also reported lost', async () => {
  const { bluetooth, manager, drop, listener } = setUp();
  manager.connectToDevice.mockRejectedValue(new Error('Out of range'));
  await expect(bluetooth.connect('a', listener)).rejects.toThrow('Out of range');
  drop.emit();
  expect(listener).not.toHaveBeenCalled();
});

test('disconnecting a device that has already gone does not reject', async () => {
  const { bluetooth, manager } = setUp();
  await bluetooth.connect('a', jest.fn());
  manager.cancelDeviceConnection.mockRejectedValue(new Error('Not connected'));
  await expect(bluetooth.disconnect('a')).resolves.toBeUndefined();
});

test('a byte is read from base64', async () => {
  const { bluetooth, manager } = setUp();
  manager.readCharacteristicForDevice.mockResolvedValue({ value: 'Vw==' });
  expect(await bluetooth.readByte('a', LEVEL)).toBe(87);
});

test('an empty value is an error, not a flat battery', async () => {
  const { bluetooth, manager } = setUp();
  manager.readCharacteristicForDevice.mockResolvedValue({ value: null });
  await expect(bluetooth.readByte('a', LEVEL)).rejects.toThrow('no value');
});

test('a byte is written as base64', async () => {
  const { bluetooth, manager } = setUp();
  await bluetooth.writeByte('a', LEVEL, 2);
  const write = manager.writeCharacteristicWithoutResponseForDevice;
  expect(write).toHaveBeenCalledWith('a', 'battery', 'level', 'Ag==');
});
