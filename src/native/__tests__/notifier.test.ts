import { HOUR } from '../../../domain/time';
import { settle } from './fakePhone';

const NOTICE = { id: 'due', title: 'Time to end your trip', body: 'Back?', withTripActions: true };
const IN_FOREGROUND = 'app.notifee.notification-event';
const IN_BACKGROUND = 'app.notifee.notification-event-background';

/** Only the native half is faked, so Notifee's own validation runs. It reads the platform on load. */
function setUp(os, { alarm = 1, launch = null } = {}) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = os;
  const system = { showing: new Map(), waiting: new Map(), channels: [], categories: [] };
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    createChannel: async channel => system.channels.push(channel),
    setNotificationCategories: async categories => Object.assign(system, { categories }),
    getNotificationSettings: async () => ({ android: { alarm } }),
    getInitialNotification: async () => launch,
    displayNotification: async shown => system.showing.set(shown.id, shown),
    createTriggerNotification: async ({ id }, trigger) => system.waiting.set(id, trigger),
    ...(os === 'ios' ? iosCancels(system) : androidCancels(system)),
  };
  return {
    ...jest.requireActual('@notifee/react-native'),
    ...jest.requireActual('../notifier'),
    system,
    events: DeviceEventEmitter,
  };
}

function iosCancels({ showing, waiting }) {
  return {
    cancelNotification: async id => [showing.delete(id), waiting.delete(id)],
    cancelDisplayedNotification: async id => showing.delete(id),
    cancelTriggerNotification: async id => waiting.delete(id),
  };
}

function androidCancels({ showing, waiting }) {
  const listsByType = [[showing, waiting], [showing], [waiting]];
  return {
    cancelAllNotificationsWithIds: async ([id], type) =>
      listsByType[type].map(list => list.delete(id)),
  };
}

describe.each(['ios', 'android'])('on %s', os => {
  test('a notice is scheduled for its time', async () => {
    const { notifier, system } = setUp(os);
    const at = Date.now() + HOUR;
    await notifier.schedule(NOTICE, at);
    expect(system.waiting.get('due').timestamp).toBe(at);
  });

  test('a notice whose time has just passed is shown at once', async () => {
    const { notifier, system } = setUp(os);
    await notifier.schedule(NOTICE, Date.now() - 1);
    expect(system.showing.get('due').title).toBe(NOTICE.title);
  });

  test('scheduling takes down a notice with the same id', async () => {
    const { notifier, system } = setUp(os);
    await notifier.show(NOTICE);
    await notifier.schedule(NOTICE, Date.now() + HOUR);
    expect(system.showing.size).toBe(0);
  });

  test('showing withdraws a scheduled notice with the same id', async () => {
    const { notifier, system } = setUp(os);
    await notifier.schedule(NOTICE, Date.now() + HOUR);
    await notifier.show(NOTICE);
    expect(system.waiting.size).toBe(0);
  });

  test('a cancelled notice never fires', async () => {
    const { notifier, system } = setUp(os);
    await notifier.schedule(NOTICE, Date.now() + HOUR);
    await notifier.cancel('due');
    expect(system.waiting.size).toBe(0);
  });
});

describe('Android', () => {
  test.each([
    ['allowed', 1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['withheld', 0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, gets an alarm that will fire', async (_name, alarm, expected) => {
    const { notifier, system, AlarmType } = setUp('android', { alarm });
    await notifier.schedule(NOTICE, Date.now() + HOUR);
    expect(system.waiting.get('due').alarmManager.type).toBe(AlarmType[expected]);
  });

  test('opens the app from both buttons', async () => {
    const { notifier, system } = setUp('android');
    await notifier.show(NOTICE);
    expect(system.showing.get('due').android.actions).toMatchObject([
      { pressAction: { id: 'extend', launchActivity: 'default' } },
      { pressAction: { id: 'end', launchActivity: 'default' } },
    ]);
  });

  test('sounds a reminder', async () => {
    const { notifier, system, AndroidImportance } = setUp('android');
    await notifier.show(NOTICE);
    const id = system.showing.get('due').android.channelId;
    expect(system.channels).toMatchObject([
      { id, sound: 'default', importance: AndroidImportance.HIGH },
    ]);
  });

  test("does not read a place's name as HTML", async () => {
    const { notifier, system } = setUp('android');
    await notifier.show({ ...NOTICE, body: 'B&B <dock>' });
    expect(system.showing.get('due').body).toBe('B&amp;B &lt;dock>');
  });

  test('hears of the tap that launched the app', async () => {
    const handler = jest.fn();
    setUp('android', { launch: { pressAction: { id: 'end' } } }).notifier.onAction(handler);
    await settle();
    expect(handler.mock.calls).toEqual([['end']]);
  });

  test('hears only once of a launching tap that also came as an event', async () => {
    const handler = jest.fn();
    const { notifier, events, EventType } = setUp('android', { launch: {} });
    notifier.onAction(handler);
    events.emit(IN_FOREGROUND, {
      type: EventType.ACTION_PRESS,
      detail: { pressAction: { id: 'end' } },
    });
    await settle();
    expect(handler.mock.calls).toEqual([['end']]);
  });
});

describe('iOS', () => {
  test('opens the app from both buttons', async () => {
    const { notifier, system } = setUp('ios');
    await notifier.show(NOTICE);
    const id = system.showing.get('due').ios.categoryId;
    const actions = [
      { id: 'extend', foreground: true },
      { id: 'end', foreground: true },
    ];
    expect(system.categories).toMatchObject([{ id, actions }]);
  });

  test('lets a reminder through a Focus', async () => {
    const { notifier, system } = setUp('ios');
    await notifier.show(NOTICE);
    expect(system.showing.get('due').ios.interruptionLevel).toBe('timeSensitive');
  });

  test.each([
    ['PRESS', 'default', IN_FOREGROUND, [['open']]],
    ['ACTION_PRESS', 'extend', IN_BACKGROUND, [['extend']]],
    ['DISMISSED', undefined, IN_BACKGROUND, []],
  ])('passes on only a tap: %s', (type, id, channel, expected) => {
    const handler = jest.fn();
    const { notifier, events, EventType } = setUp('ios');
    notifier.onAction(handler);
    events.emit(channel, { type: EventType[type], detail: { pressAction: { id } } });
    expect(handler.mock.calls).toEqual(expected);
  });
});
