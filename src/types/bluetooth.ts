export interface NearbyDevice {
  id: string;
  name: string | null;
}

/** Both are full 128-bit UUIDs. */
export interface Characteristic {
  service: string;
  characteristic: string;
}

/** A Bluetooth LE radio. Nothing here times out: the caller owns the deadline. */
export interface Bluetooth {
  isOn(): Promise<boolean>;
  /** Reports devices that advertise `service` until the returned function is called. */
  scan(
    service: string,
    onFound: (device: NearbyDevice) => void,
    onError: (error: Error) => void,
  ): () => void;
  /** Connects and discovers services. `onLost` is not called after `disconnect`. */
  connect(deviceId: string, onLost: () => void): Promise<void>;
  /** Also abandons a connection still being made. Never rejects. */
  disconnect(deviceId: string): Promise<void>;
  readByte(deviceId: string, from: Characteristic): Promise<number>;
  /** Unacknowledged, so resolving means only that the command was sent. */
  writeByte(deviceId: string, to: Characteristic, value: number): Promise<void>;
}
