import { toInstant } from '../../../domain/time';
import type { AlertLog } from '../../../domain/trip/trip';
import { errorFacts } from '../log';
import { alertLogOf, type TripRef } from '../store/documents';
import { oldestFirst } from '../store/reads';

/** The reason that the boater reads. The server's own reply could give away gateway settings. */
export function describeFailure(error: unknown): string {
  const { code, smtpStatus } = errorFacts(error);
  if (smtpStatus) return `The gateway refused it (${smtpStatus}).`;
  return code === 'EABORT' ? 'The gateway timed out.' : 'The gateway could not be reached.';
}

export async function readAlertLog(trip: TripRef): Promise<AlertLog[]> {
  return oldestFirst(await alertLogOf(trip).get()).flatMap(round =>
    round.data().attempts.map(({ kind, to, leasedAt, error }, index) => ({
      id: `${round.id}-${index}`,
      tripId: trip.id,
      kind,
      recipient: to,
      sentAt: toInstant(leasedAt),
      result: error === undefined ? 'ok' : 'failed',
      error,
    })),
  );
}
