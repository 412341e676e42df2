import { HOUR } from '../../../domain/time';
import { onDevClock } from '../onDevClock';

jest.useFakeTimers();

const NOTICE = { id: 'due', title: 'Time to end your trip', body: '' };

function setUp() {
  const clock = { ahead: HOUR, now: () => Date.now() + clock.ahead, refresh: async () => {} };
  const schedule = jest.fn();
  const real = {
    locator: { currentFix: async () => ({ takenAt: Date.now() }) },
    tracker: { onFix: handler => handler({ takenAt: Date.now() }) },
    notifier: { schedule, cancel: async () => {} },
  };
  const phone = onDevClock(real, clock);
  function jump(span) {
    clock.ahead += span;
    return phone.catchUp();
  }
  return { ...phone, schedule, jump };
}

test("a single fix is dated in the dev clock's time", async () => {
  const { locator, clock } = setUp();
  expect(await locator.currentFix()).toEqual({ takenAt: clock.now() });
});

test("a tracked fix is dated in the dev clock's time", () => {
  const { tracker, clock } = setUp();
  const handler = jest.fn();
  tracker.onFix(handler);
  expect(handler).toHaveBeenCalledWith({ takenAt: clock.now() });
});

test('a jump brings a waiting notice forward', async () => {
  const { notifier, clock, schedule, jump } = setUp();
  await notifier.schedule(NOTICE, clock.now() + 3 * HOUR);
  await jump(2 * HOUR);
  expect(schedule).toHaveBeenLastCalledWith(NOTICE, Date.now() + HOUR);
});

test('a jump does not repeat a notice that has fired', async () => {
  const { notifier, clock, schedule, jump } = setUp();
  await notifier.schedule(NOTICE, clock.now() + HOUR);
  jest.advanceTimersByTime(2 * HOUR);
  await jump(HOUR);
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('a jump does not bring back a cancelled notice', async () => {
  const { notifier, clock, schedule, jump } = setUp();
  await notifier.schedule(NOTICE, clock.now() + 3 * HOUR);
  await notifier.cancel('due');
  await jump(HOUR);
  expect(schedule).toHaveBeenCalledTimes(1);
});
