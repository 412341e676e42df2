import { LIMITS } from '../../domain/limits';
import { formatPosition } from '../../domain/position';
import { createBoater } from './support/boater';
import { aPoint, PHONES } from './support/samples';
import { minute, serverForEachTest } from './support/scene';

const server = serverForEachTest();
const POINT = aPoint(minute(50));

/** A boater whose contacts were alerted at minute 90, and the plan with which they carry on. */
async function alertedBoater({ earlierPlans = 0 } = {}) {
  const boater = await createBoater(server);
  for (let count = 0; count < earlierPlans; count++) await boater.file({ endedAt: minute(0) });
  const first = await boater.file();
  await server.sweepAfter(90);
  await boater.upload(first, [POINT]);
  const filing = boater.plan({ ends: [boater.endOf(first)], continues: first.id });
  return { boater, first, carryOn: () => boater.call('fileTrip', filing) };
}

const pageOf = async trip => (await server.get(`/t/${trip.shareToken}`)).text();

describe('“I’m OK, still out”', () => {
  it('keeps the last position for the next alert', async () => {
    await (await alertedBoater()).carryOn();
    await server.sweepAfter(90);

    expect(server.texts('overdue')[1].body).toContain(`Last position ${formatPosition(POINT)}`);
  });

  it('makes the first link show that the boater is overdue again', async () => {
    const { first, carryOn } = await alertedBoater();
    await carryOn();
    await server.sweepAfter(90);

    expect(await pageOf(first)).toContain('has not checked in');
  });

  it('keeps the time of leaving in the report', async () => {
    const next = await (await alertedBoater()).carryOn();
    await server.sweepAfter(90);

    expect(await pageOf(next)).toContain('Plan filed Sat Jun 12, 9:00 AM PDT');
  });

  it('leaves the first link working when the second trip is deleted', async () => {
    const { boater, first, carryOn } = await alertedBoater();
    const next = await boater.end(await carryOn());
    await boater.call('deleteTrip', { tripId: next.id });

    expect(await pageOf(first)).toContain('has checked in safe');
  });

  it('calls off no search when it arrives after its own return time', async () => {
    const { carryOn } = await alertedBoater();
    server.clock.advance(180);
    await carryOn();
    await server.sweepEachMinute(10);

    expect(server.storyOf(PHONES[0])).toEqual(['plan', 'overdue', 'overdue']);
  });

  it('is not stopped by the limit on plans', async () => {
    const { carryOn } = await alertedBoater({ earlierPlans: LIMITS.plansPerDay - 1 });
    await carryOn();

    expect(server.texts('allClear')).toHaveLength(1);
  });
});
