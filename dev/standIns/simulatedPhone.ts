import type { StoreApi } from 'zustand/vanilla';
import type { Notice } from '../../src/types/notifier';
import type { PermissionKind, PermissionState } from '../../src/types/permissions';

export const SIGNALS = ['good', 'none', 'Wi-Fi with no internet', 'answers get lost'] as const;

/** The phone around the app. It outlives the app's process, as the real one does. */
export interface PhoneState {
  // What a developer or a test sets.
  signal: (typeof SIGNALS)[number];
  gps: boolean;
  batteryPct: number;
  permissions: Record<PermissionKind, PermissionState>;
  bluetooth: boolean;
  lightPowered: boolean;

  // What the app has made the phone do.
  tracking: { since: number; lastFixAt: number } | null;
  scheduled: { notice: Notice; at: number }[];
  showing: Notice[];
  handedOn: {
    by: 'share sheet' | 'clipboard' | 'SMS composer' | 'link';
    to?: string[];
    body: string;
  }[];
  lightLevel: number;
}

export type SimulatedPhone = StoreApi<PhoneState>;

export const NEW_PHONE: PhoneState = {
  signal: 'good',
  gps: true,
  batteryPct: 80,
  permissions: {
    location: 'askable',
    notifications: 'askable',
    contacts: 'askable',
    bluetooth: 'askable',
  },
  bluetooth: true,
  lightPowered: true,
  tracking: null,
  scheduled: [],
  showing: [],
  handedOn: [],
  lightLevel: 0,
};
