import fc from 'fast-check';
import { MINUTE, toInstant } from '../../time';
import { freshTimeline, withEnd, withReturnTime } from '../merge';
import { deadlinesOf } from '../record';

const at = minutes => toInstant(minutes * MINUTE);
const filed = { submittedAt: at(0), createdAt: at(0), outbox: [], ...freshTimeline(at(60), at(0)) };

const anyExtensions = fc.array(fc.integer({ min: 0, max: 5000 }));
const extendBy = (trip, requests) =>
  requests.reduce((sofar, minutes) => withReturnTime(sofar, at(minutes), 0), trip);

it('alerts 30 minutes after the latest return time, in whatever order extensions arrive', () => {
  fc.assert(
    fc.property(anyExtensions, requests => {
      expect(extendBy(filed, requests).alertAt).toBe(at(Math.max(60, ...requests) + 30));
    }),
    { seed: 1 },
  );
});

it('lets no extension undo an End', () => {
  const ended = withEnd(filed, { endedAt: at(1) }, MINUTE);

  expect(extendBy(ended, [120])).toEqual(ended);
});

it('leaves the sweep nothing to read once a trip has ended in time', () => {
  expect(deadlinesOf(withEnd(filed, { endedAt: at(1) }, MINUTE))).toEqual({});
});
