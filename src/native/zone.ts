import moment from 'moment';
import type { Zone } from '../../domain/time';

/** The short names that American English has for zones, with their hours from UTC. */
const NAMED_OFFSETS: Record<string, number> = {
  UTC: 0,
  GMT: 0,
  ADT: -3,
  AST: -4,
  EDT: -4,
  EST: -5,
  CDT: -5,
  CST: -6,
  MDT: -6,
  MST: -7,
  PDT: -7,
  PST: -8,
  AKDT: -8,
  AKST: -9,
  HST: -10,
};

/** Hermes has mislabelled zones, so its name is used only where it agrees with the offset. */
export function createPhoneZone(): Zone {
  const format = new Intl.DateTimeFormat('en-US', { hour: 'numeric', timeZoneName: 'short' });

  return at => {
    const local = moment(at);
    const offsetMinutes = local.utcOffset();
    const name = format
      .format(at)
      .split(/\s/)
      .find(word => NAMED_OFFSETS[word] === offsetMinutes / 60);
    return { offsetMinutes, label: name ?? local.format('[UTC]Z') };
  };
}
