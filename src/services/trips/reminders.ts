import pLimit from 'p-limit';
import { reminderNotice, unconfirmedNotice } from '../../../domain/texts/reminders';
import type { Zone } from '../../../domain/time';
import {
  armedAlertAt,
  armedReturnAt,
  hasUnconfirmedExtension,
  mayAlert,
  type LocalTrip,
} from '../../../domain/trip/localTrip';
import { SECOND_REMINDER_AFTER } from '../../../domain/trip/timeline';
import { i18n } from '../../i18n';
import type { TripStore } from '../../stores/tripStore';
import type { Adapters } from '../../types/adapters';
import type { Notice } from '../../types/notifier';

const REMINDERS = [
  { which: 'first', afterReturn: 0 },
  { which: 'second', afterReturn: SECOND_REMINDER_AFTER },
] as const;
type Which = (typeof REMINDERS)[number]['which'];

export interface Reminders {
  /** Makes the scheduled notifications match the stored trips. */
  refresh(): Promise<void>;
  /** Schedules everything anew, as permissions may have changed. */
  renew(): Promise<void>;
  cancelAll(): Promise<void>;
}

type Dependencies = Pick<Adapters, 'clock' | 'device' | 'notifier'> & { trips: TripStore };

const idOf = (trip: LocalTrip, which: Which): string => `${trip.plan.id}-${which}`;

function wording(trip: LocalTrip, which: Which, now: number, zone: Zone): Omit<Notice, 'id'> {
  const times = { alertAt: armedAlertAt(trip), now, zone };
  if (trip.end) return unconfirmedNotice('end', times);
  if (hasUnconfirmedExtension(trip)) return unconfirmedNotice('extension', times);
  const { title, body } = reminderNotice(which, times);
  return {
    title,
    body: trip.server ? body : i18n.t('notices.unfiledReminder'),
    withTripActions: true,
  };
}

export function createReminders({ clock, device, notifier, trips }: Dependencies): Reminders {
  const inTurn = pLimit(1);
  const applied = new Map<string, string>();

  async function apply(trip: LocalTrip): Promise<void> {
    for (const { which, afterReturn } of REMINDERS) {
      const at = armedReturnAt(trip) + afterReturn;
      const notice = { id: idOf(trip, which), ...wording(trip, which, at, device.zone) };
      const wanted = JSON.stringify(mayAlert(trip) && [notice, at]);
      if (applied.get(notice.id) === wanted) continue;

      if (!mayAlert(trip)) await notifier.cancel(notice.id);
      else if (at > clock.now()) await notifier.schedule(notice, at);
      applied.set(notice.id, wanted);
    }
  }

  const refresh = (): Promise<void> =>
    inTurn(async () => {
      await Promise.all(trips.getState().map(apply));
    });

  return {
    refresh,
    renew() {
      applied.clear();
      return refresh();
    },
    cancelAll: () =>
      inTurn(async () => {
        const ids = trips
          .getState()
          .flatMap(trip => REMINDERS.map(({ which }) => idOf(trip, which)));
        await Promise.all(ids.map(id => notifier.cancel(id)));
      }),
  };
}
