import moment from 'moment-timezone';
import type { Zone } from '../../../domain/time';

export function isKnownZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

export function zoneNamed(name: string): Zone {
  return at => {
    const local = moment.tz(at, name);
    // Many zones have no letters of their own, and a bare "+04" would not read as a zone.
    const hasLetters = /^[A-Z]/.test(local.zoneAbbr());
    return { offsetMinutes: local.utcOffset(), label: local.format(hasLetters ? 'z' : '[UTC]Z') };
  };
}
