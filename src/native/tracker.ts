import pLimit from 'p-limit';
import { Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import type { Tracker } from '../types/location';
import { isInForeground, onForeground } from './appState';
import { keepTimersRunning } from './backgroundTimers';
import { trackerConfig, type TrackingNotice } from './trackerConfig';
import { listenForFixes, turnGpsOn } from './trackerEvents';

/** After a `ready()` in Android's headless task, the reopened app would get no events. */
function mayCallReady(): boolean {
  return Platform.OS === 'ios' || isInForeground();
}

export function createTracker(mayLocate: () => Promise<boolean>): Tracker {
  let wanted: TrackingNotice | undefined;
  let running: TrackingNotice | undefined;
  const releaseTimers = keepTimersRunning(() => wanted !== undefined);
  // One change at a time, so that a slow start cannot undo the stop that followed it.
  const inTurn = pLimit(1);

  async function run(notice: TrackingNotice): Promise<void> {
    if (running?.title === notice.title && running.body === notice.body) return;
    // Tracking that is already on carries on by itself. Any other waits for the foreground.
    if (!(await mayLocate()) || !mayCallReady()) return;

    const { enabled } = await BackgroundGeolocation.ready(trackerConfig(notice));
    if (!enabled) await BackgroundGeolocation.start();
    turnGpsOn();
    running = notice;
  }

  async function halt(): Promise<void> {
    running = undefined;
    const { enabled } = await BackgroundGeolocation.getState();
    if (!enabled) return;
    if (mayCallReady()) await BackgroundGeolocation.ready(trackerConfig());
    await BackgroundGeolocation.stop();
  }

  function start(notice: TrackingNotice): Promise<void> {
    wanted = notice;
    return inTurn(() => run(notice));
  }

  function stop(): Promise<void> {
    wanted = undefined;
    releaseTimers();
    return inTurn(halt);
  }

  // JavaScript outlives Android's window, and a new window gets no events until `ready()` is called
  // again. This also starts tracking when location has just been allowed in Settings.
  onForeground(() => {
    running = undefined;
    if (wanted) start(wanted).catch(error => console.warn('Tracking did not resume.', error));
  });

  return { start, stop, onFix: listenForFixes };
}
