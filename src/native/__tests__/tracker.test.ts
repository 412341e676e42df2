import { AppRegistry } from 'react-native';
import library from 'react-native-background-geolocation';
import { createTracker } from '../tracker';
import { isPending, launchIn, runOn } from './fakePhone';

jest.mock('react-native-background-geolocation', () => ({
  __esModule: true,
  ...jest.requireActual('@transistorsoft/background-geolocation-types'),
  default: {},
}));

const NOTICE = { title: 'Trip under way', body: 'Recording your route' };
const READING = {
  coords: { latitude: 47.5, longitude: -122.5, accuracy: 8 },
  timestamp: '2027-06-12T19:00:00.000Z',
};
const FIX = { lat: 47.5, lon: -122.5, accuracyM: 8, takenAt: Date.UTC(2027, 5, 12, 19) };
const HEADLESS = { state: 'background', enabled: true };
const never = () => new Promise(() => {});

function setUp({ os = 'android', state = 'active', enabled = false, allowed = true } = {}) {
  runOn(os);
  const moveTo = launchIn(state);
  const core = { enabled, isMoving: false };
  Object.assign(library, {
    ready: jest.fn(async () => ({ ...core })),
    getState: async () => ({ ...core }),
    start: jest.fn(async () => Object.assign(core, { enabled: true })),
    stop: async () => Object.assign(core, { enabled: false, isMoving: false }),
    changePace: jest.fn(async isMoving => Object.assign(core, { isMoving })),
    onLocation: jest.fn(),
    onHeartbeat: jest.fn(),
    registerHeadlessTask: jest.fn(),
  });
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const mayLocate = jest.fn(async () => allowed);
  const handler = jest.fn(async () => {});
  const tracker = createTracker(mayLocate);
  tracker.onFix(handler);

  const [report, reportError] = library.onLocation.mock.lastCall;
  const [headlessTask] = library.registerHeadlessTask.mock.lastCall;
  const timersTask = registerTask.mock.lastCall[1]();
  return {
    tracker,
    core,
    moveTo,
    mayLocate,
    handler,
    report,
    reportError,
    headlessTask,
    timersTask,
  };
}

describe('starting', () => {
  test('turns tracking and GPS on', async () => {
    const { tracker, core } = setUp();
    await tracker.start(NOTICE);
    expect(core).toEqual({ enabled: true, isMoving: true });
  });

  test('keeps GPS on in a boat that seems still, and keeps rough fixes', async () => {
    await setUp().tracker.start(NOTICE);
    expect(library.ready.mock.lastCall[0]).toMatchObject({
      activity: { disableStopDetection: true },
      geolocation: {
        distanceFilter: 0,
        pausesLocationUpdatesAutomatically: false,
        filter: { trackingAccuracyThreshold: 0 },
      },
    });
  });

  test('sets tracking to outlive the app and a reboot', async () => {
    await setUp().tracker.start(NOTICE);
    const { app } = library.ready.mock.lastCall[0];
    expect(app).toMatchObject({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true });
  });

  test('does not wait for a first fix', async () => {
    const { tracker } = setUp();
    library.changePace.mockImplementation(never);
    expect(await isPending(tracker.start(NOTICE))).toBe(false);
  });

  test('does nothing more when repeated', async () => {
    const { tracker } = setUp();
    await Promise.all([tracker.start(NOTICE), tracker.start({ ...NOTICE })]);
    expect(library.ready).toHaveBeenCalledTimes(1);
  });

  test('leaves the library alone without permission, since it would prompt', async () => {
    await setUp({ allowed: false }).tracker.start(NOTICE);
    expect(library.ready).not.toHaveBeenCalled();
  });

  test('happens on return from Settings once location is allowed', async () => {
    const { tracker, core, mayLocate, moveTo } = setUp({ allowed: false });
    await tracker.start(NOTICE);
    mayLocate.mockResolvedValue(true);
    await moveTo('active');
    expect(core.enabled).toBe(true);
  });

  test('can be tried again after the library refuses', async () => {
    const { tracker, core } = setUp();
    library.start.mockRejectedValueOnce(new Error('Location services are off'));
    await expect(tracker.start(NOTICE)).rejects.toThrow('Location services are off');
    await tracker.start(NOTICE);
    expect(core.enabled).toBe(true);
  });

  test('resumes at once when iOS relaunches the app in the background', async () => {
    const { tracker, core } = setUp({ os: 'ios', state: 'background', enabled: true });
    await tracker.start(NOTICE);
    expect(core.isMoving).toBe(true);
  });
});

describe("Android's ready()", () => {
  test('is never called from the headless task', async () => {
    const { tracker } = setUp(HEADLESS);
    await tracker.start(NOTICE);
    await tracker.stop();
    expect(library.ready).not.toHaveBeenCalled();
  });

  test('is called again for each new window', async () => {
    const { tracker, moveTo } = setUp();
    await tracker.start(NOTICE);
    await moveTo('background');
    await moveTo('active');
    expect(library.ready).toHaveBeenCalledTimes(2);
  });
});

describe('stopping', () => {
  test('works from the headless task', async () => {
    const { tracker, core } = setUp(HEADLESS);
    await tracker.stop();
    expect(core.enabled).toBe(false);
  });

  test('wins over a start that is still under way', async () => {
    const { tracker, core } = setUp();
    await Promise.all([tracker.start(NOTICE), tracker.stop()]);
    expect(core.enabled).toBe(false);
  });

  test('holds when the app comes back to the front', async () => {
    const { tracker, core, moveTo } = setUp();
    await tracker.start(NOTICE);
    await tracker.stop();
    await moveTo('active');
    expect(core.enabled).toBe(false);
  });
});

describe('fixes', () => {
  test('carry the time at which they were taken', async () => {
    const { report, handler } = setUp();
    await report(READING);
    expect(handler).toHaveBeenCalledWith(FIX);
  });

  test('leave out samples', async () => {
    const { report, handler } = setUp();
    await report({ ...READING, sample: true });
    expect(handler).not.toHaveBeenCalled();
  });

  test('are null when the receiver times out', async () => {
    const { reportError, handler } = setUp();
    await reportError(408);
    expect(handler).toHaveBeenCalledWith(null);
  });

  test('come from the headless task too', async () => {
    const { headlessTask, handler } = setUp(HEADLESS);
    await headlessTask({ name: 'location', params: READING });
    expect(handler).toHaveBeenCalledWith(FIX);
  });

  test('keep the headless task alive until they are handled', async () => {
    const { headlessTask, handler } = setUp(HEADLESS);
    handler.mockImplementation(never);
    expect(await isPending(headlessTask({ name: 'location', params: READING }))).toBe(true);
  });

  test('start again on a heartbeat, which means that GPS is off', async () => {
    const { headlessTask, core } = setUp(HEADLESS);
    await headlessTask({ name: 'heartbeat', params: { location: READING } });
    expect(core.isMoving).toBe(true);
  });
});

describe("Android's timers in the background", () => {
  test('keep running during a trip', async () => {
    const { tracker, timersTask } = setUp();
    await tracker.start(NOTICE);
    expect(await isPending(timersTask())).toBe(true);
  });

  test('are let go when tracking stops', async () => {
    const { tracker, timersTask } = setUp();
    await tracker.start(NOTICE);
    const task = timersTask();
    await tracker.stop();
    expect(await isPending(task)).toBe(false);
  });

  test('are not held between trips', async () => {
    expect(await isPending(setUp().timersTask())).toBe(false);
  });
});
