import { MINUTE } from '../../../domain/time';
import type { Dependencies } from '../dependencies';
import { errorFacts } from '../log';
import { lastSweepRef } from '../store/documents';
import { tripsOwingAlerts } from '../store/queries';

const LONGEST_WITHOUT_SWEEP = 3 * MINUTE;
const LONGEST_ALERT_WAIT = 5 * MINUTE;

type Problem = 'sweep_silent' | 'alert_waiting' | 'database_unreachable';

export async function healthProblems({ db, clock, log }: Dependencies): Promise<Problem[]> {
  const now = clock.now();
  try {
    const [lastSweep, waiting] = await Promise.all([
      lastSweepRef(db).get(),
      tripsOwingAlerts(db, now - LONGEST_ALERT_WAIT)
        .limit(1)
        .get(),
    ]);
    const problems: Problem[] = [];
    const silence = now - (lastSweep.data()?.finishedAt ?? 0);
    if (silence >= LONGEST_WITHOUT_SWEEP) problems.push('sweep_silent');
    if (!waiting.empty) problems.push('alert_waiting');
    return problems;
  } catch (error) {
    log.error('health_failed', errorFacts(error));
    return ['database_unreachable'];
  }
}
