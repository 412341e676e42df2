import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { SECOND, toInstant } from '../../../domain/time';
import type { AlertKind } from '../../../domain/trip/trip';
import type { Dependencies } from '../dependencies';
import { lastSweepRef, ownerOf, tripsOf, type TripRef } from '../store/documents';
import { tripsDue, tripsOwingAlerts } from '../store/queries';
import { deliver } from './delivery';

const PAGE_SIZE = 250;

/** Leaves time for the last sends to finish before the next sweep is due. */
const TAKES_WORK_FOR = 45 * SECOND;

async function* inPages(query: Query): AsyncGenerator<QueryDocumentSnapshot> {
  let page = await query.limit(PAGE_SIZE).get();
  yield* page.docs;
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
    yield* page.docs;
  }
}

/** Safe to run late, twice, or beside another sweep. What it leaves is still due for the next. */
export async function sweep(dependencies: Dependencies): Promise<void> {
  const { db, clock, log, sms } = dependencies;
  const startedAt = clock.now();
  // Enough trips to keep every connection busy, and few enough that no text queues for long.
  const concurrency = Math.ceil(sms.connections / 2);

  async function* dueAmong(query: Query): AsyncGenerator<TripRef> {
    for await (const found of inPages(query)) {
      const now = clock.now();
      if (now - startedAt >= TAKES_WORK_FOR) return;
      if (found.get('nextDueAt') <= toInstant(now)) yield tripsOf(ownerOf(found.ref)).doc(found.id);
    }
  }

  async function workThrough(query: Query, only?: AlertKind): Promise<number> {
    const visit = async (ref: TripRef): Promise<void> => {
      await deliver(dependencies, ref, { advancing: true, only });
    };
    return (await pMap(dueAmong(query), visit, { concurrency })).length;
  }

  // Overdue texts go first and alone, so that no stalled reminder or mail copy can hold one up.
  const overdueTrips = await workThrough(tripsOwingAlerts(db, startedAt), 'overdue_sms');
  const otherTrips = await workThrough(tripsDue(db, clock.now()));

  const finishedAt = clock.now();
  await lastSweepRef(db).set({ finishedAt });
  log.info('sweep_finished', { overdueTrips, otherTrips, milliseconds: finishedAt - startedAt });
}
