import type { Position } from '../../domain/position';
import { HOUR, MINUTE, type Clock } from '../../domain/time';
import type { Fix, Locator, Tracker } from '../../src/types/location';
import { isAllowed } from '../../src/types/permissions';
import type { SimulatedPhone } from './simulatedPhone';

export const MARINA = { lat: 47.6805, lon: -122.407 };
const LAP = 4 * HOUR;

/** A lap of Puget Sound at paddling speed, from Shilshole Bay. */
function positionAfter(elapsed: number): Position {
  const turn = (2 * Math.PI * elapsed) / LAP;
  return {
    lat: MARINA.lat + 0.025 * Math.sin(turn),
    lon: MARINA.lon - 0.06 * Math.abs(Math.sin(turn / 2)),
  };
}

interface Boat {
  /** Follows `serverClock`, except that it steps through a jump as the fixes are replayed. */
  clock: Clock;
  locator: Locator;
  tracker: Tracker;
  /** Gives the app a fix for each minute since the last, as the real tracker would have. */
  sail(): Promise<void>;
}

export function standInBoat(phone: SimulatedPhone, serverClock: Clock): Boat {
  let replayingAt: number | undefined;
  let deliver: Parameters<Tracker['onFix']>[0] | undefined;
  const clock = { now: () => replayingAt ?? serverClock.now() };

  function fixNow(): Fix | null {
    const { gps, permissions, tracking } = phone.getState();
    if (!gps || !isAllowed(permissions.location)) return null;
    const takenAt = clock.now();
    return { ...positionAfter(takenAt - (tracking?.since ?? takenAt)), accuracyM: 8, takenAt };
  }

  return {
    clock,
    locator: { currentFix: async () => fixNow() },
    tracker: {
      start: async () =>
        phone.setState(({ tracking }) => ({
          tracking: tracking ?? { since: clock.now(), lastFixAt: clock.now() },
        })),
      stop: async () => phone.setState({ tracking: null }),
      onFix(handler) {
        deliver = handler;
      },
    },
    async sail() {
      let { tracking } = phone.getState();
      while (tracking && tracking.lastFixAt + MINUTE <= serverClock.now()) {
        replayingAt = tracking.lastFixAt + MINUTE;
        phone.setState({ tracking: { ...tracking, lastFixAt: replayingAt } });
        await deliver?.(fixNow());
        tracking = phone.getState().tracking;
      }
      replayingAt = undefined;
    },
  };
}
