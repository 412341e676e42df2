import BackgroundGeolocation from 'react-native-background-geolocation';
import type { Fix } from '../types/location';
import { toFix, type Reading } from './fix';

/** `start()` leaves GPS off until the phone moves. This is not awaited, as it waits for a fix. */
export function turnGpsOn(): void {
  // If it fails, the tracker stays at rest, and its next heartbeat tries again.
  BackgroundGeolocation.changePace(true).catch(() => undefined);
}

/** Events come to listeners while the app has a window, and to Android's headless task after. */
export function listenForFixes(handler: (fix: Fix | null) => Promise<void>): void {
  async function onLocation(location: Reading & { sample?: boolean }): Promise<void> {
    // Samples are the rough readings on the way to a fix.
    if (!location.sample) await handler(toFix(location));
  }

  // Heartbeats come only while the tracker is at rest, as it can be after a reboot.
  function onHeartbeat(): Promise<void> {
    turnGpsOn();
    return handler(null);
  }

  BackgroundGeolocation.onLocation(onLocation, () => handler(null));
  BackgroundGeolocation.onHeartbeat(onHeartbeat);
  BackgroundGeolocation.registerHeadlessTask(({ name, params }) => {
    if (name === 'heartbeat') return onHeartbeat();
    if (name !== 'location') return handler(null);
    const { coords, timestamp, sample } = params;
    return onLocation({ coords, timestamp, sample });
  });
}
