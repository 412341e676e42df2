import Geolocation from 'react-native-geolocation-service';
import { SECOND } from '../../domain/time';
import type { Locator } from '../types/location';
import { toFix } from './fix';

const OPTIONS = {
  enableHighAccuracy: true,
  timeout: 20 * SECOND,
  maximumAge: 10 * SECOND,
  // Android: use GPS as it is set, without offering to turn on Google's location service.
  showLocationDialog: false,
  forceRequestLocation: true,
};

export function createLocator(mayLocate: () => Promise<boolean>): Locator {
  return {
    async currentFix() {
      if (!(await mayLocate().catch(() => false))) return null;
      return new Promise(resolve => {
        Geolocation.getCurrentPosition(
          reading => resolve(toFix(reading)),
          () => resolve(null),
          OPTIONS,
        );
      });
    },
  };
}
