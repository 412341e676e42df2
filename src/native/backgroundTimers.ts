import { AppRegistry } from 'react-native';
import { onForeground } from './appState';

/** MainActivity.kt starts a headless task of this name whenever the app leaves the screen. */
const TASK = 'KeepTimersRunning';

/**
 * Android stops JavaScript's timers in the background unless a headless task is running. Without
 * them `fetch` never resolves, so an hour into a trip the sign-in could not be renewed and uploads
 * would stop. This holds the task open while `isNeeded`, until the returned function is called.
 */
export function keepTimersRunning(isNeeded: () => boolean): () => void {
  let finishTask: (() => void) | undefined;
  const release = (): void => finishTask?.();

  AppRegistry.registerHeadlessTask(TASK, () => async () => {
    release();
    if (!isNeeded()) return;
    await new Promise<void>(resolve => {
      finishTask = resolve;
    });
  });
  onForeground(release);

  return release;
}
