import { createBoater } from './support/boater';
import { minute, serverForEachTest } from './support/scene';

const server = serverForEachTest();
let boater;

beforeEach(async () => {
  boater = await createBoater(server);
});

/** Seven a day, all at the same moment, so that a page ends between trips of the same age. */
async function fileFinishedTrips(days) {
  const trips = [];
  for (let day = 0; day < days; day++) {
    for (let count = 0; count < 7; count++)
      trips.push(await boater.file({ endedAt: minute(day * 24 * 60) }));
    server.clock.advance(24 * 60);
  }
  return trips;
}

it('is empty at first', async () => {
  expect(await boater.call('listTrips')).toEqual({ trips: [], nextCursor: null });
});

it('orders trips by when they were submitted, newest first', async () => {
  const today = await boater.file();
  const syncedLate = await boater.file({ submittedAt: minute(-300), endedAt: minute(-200) });

  expect((await boater.call('listTrips')).trips).toMatchObject([
    { id: today.id },
    { id: syncedLate.id },
  ]);
});

it('gives every trip once, in pages of 10, though the last of a page is deleted', async () => {
  const filed = await fileFinishedTrips(2);
  const first = await boater.call('listTrips');
  await boater.call('deleteTrip', { tripId: first.trips[9].id });
  const second = await boater.call('listTrips', { cursor: first.nextCursor });

  const ids = trips => trips.map(({ id }) => id).sort();
  expect(ids([...first.trips, ...second.trips])).toEqual(ids(filed));
  expect(second.nextCursor).toBeNull();
});
