// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { getBatteryLevel } from 'react-native-device-info';
import { getCountry, getTimeZone } from 'react-native-localize';
import { v4 as uuid } from 'uuid';
import type { Device } from '../types/device';
import { onForeground } from './appState';
import { createPhoneZone } from './zone';

const UNKNOWN_LEVEL = -1;

export function createDevice(): Device {
  return {
    region: getCountry,
    timeZone: getTimeZone,
    zone: createPhoneZone(),
    newId: () => uuid(),
    onForeground,

    async batteryPct() {
      const level = await getBatteryLevel().catch(() => UNKNOWN_LEVEL);
      return level < 0 ? undefined : Math.round(level * 100);
    },
  };
}
