import axios from 'axios';
import { SECOND, type Clock, type Instant } from '../domain/time';

export interface ServerClock extends Clock {
  /** Catches up with the server. With no answer it runs on as it was, and never rejects. */
  refresh(): Promise<void>;
}

const TIMEOUT = 5 * SECOND;

/** Real time, plus however far the dev server's clock has been moved ahead. */
export function followServerClock(pageUrl: string): ServerClock {
  let ahead = 0;

  return {
    now: () => Date.now() + ahead,

    async refresh() {
      const askedAt = Date.now();
      const answer = await axios
        .get<{ now: Instant }>(`${pageUrl}/dev/clock`, { timeout: TIMEOUT })
        .catch(() => undefined);
      if (!answer) return;

      // The server read its clock at some moment during the request. Moving only as far as that
      // proves keeps a slow answer from nudging this clock backwards.
      const serverNow = Date.parse(answer.data.now);
      ahead = Math.min(Math.max(ahead, serverNow - Date.now()), serverNow - askedAt);
    },
  };
}
