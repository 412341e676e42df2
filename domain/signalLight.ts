import type { Instant } from './time';

export interface SignalDevice {
  id: string;
  userId: string;
  bleId: string;
  label: string;
  lastBatteryPct?: number;
  lastSeenAt?: Instant;
}

const assigned = (number: string): string => `0000${number}-0000-1000-8000-00805f9b34fb`;

/**
 * No maker of distress lights publishes a protocol, so "compatible" means these two standard
 * Bluetooth services: Immediate Alert and Battery. An alert stops when the connection drops.
 */
export const LIGHT_PROFILE = {
  alertLevel: { service: assigned('1802'), characteristic: assigned('2a06') },
  batteryLevel: { service: assigned('180f'), characteristic: assigned('2a19') },
  levels: { off: 0, test: 1, on: 2 },
} as const;
