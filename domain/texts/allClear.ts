import { formatDayAndTime, type Instant } from '../time';
import type { Message, TripFacts } from './facts';
import { toMessage } from './message';

type Outcome =
  | { kind: 'arrived' | 'cancelled'; endedAt: Instant }
  | { kind: 'still_out'; expectedReturnAt: Instant };

export const STAND_DOWN = 'If you called the coast guard or any rescue service, tell them now.';

export function allClearMessage({ boater, zone }: TripFacts, outcome: Outcome): Message {
  const time = (at: Instant): string => formatDayAndTime(Date.parse(at), zone);
  const allClear = (news: string, detail: string): Message => {
    const headline = `${boater.fullName} ${news}`;
    return toMessage(headline, [`${headline}.`, detail, STAND_DOWN]);
  };

  switch (outcome.kind) {
    case 'arrived':
      return allClear('has arrived safely', `Trip ended ${time(outcome.endedAt)}.`);
    case 'cancelled':
      return allClear('is safe and did not go out', `Trip cancelled ${time(outcome.endedAt)}.`);
    case 'still_out':
      return allClear(
        'is OK and still on the water',
        `Now due back ${time(outcome.expectedReturnAt)}.`,
      );
  }
}
