import axios from 'axios';
import { HOUR, SECOND, toInstant } from '../../domain/time';
import { followServerClock } from '../followServerClock';

jest.mock('axios', () => ({ get: jest.fn() }));
jest.useFakeTimers();

async function anHourAhead() {
  axios.get.mockImplementation(async () => ({ data: { now: toInstant(Date.now() + HOUR) } }));
  const clock = followServerClock('');
  await clock.refresh();
  return clock;
}

test("it runs on from the server's time", async () => {
  const clock = await anHourAhead();
  jest.advanceTimersByTime(SECOND);
  expect(clock.now()).toBe(Date.now() + HOUR);
});

test('a slow answer does not move it back', async () => {
  const clock = await anHourAhead();
  const refreshing = clock.refresh();
  jest.advanceTimersByTime(3 * SECOND);
  await refreshing;
  expect(clock.now()).toBe(Date.now() + HOUR);
});

test('it keeps its time when the server is down', async () => {
  const clock = await anHourAhead();
  axios.get.mockRejectedValue(new Error('Network Error'));
  await clock.refresh();
  expect(clock.now()).toBe(Date.now() + HOUR);
});
