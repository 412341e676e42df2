import { regionOf } from '../phone';
import { formatDuration } from '../time';
import type { TrackPoint } from '../trip/trip';
import { describeWatercraft } from '../watercraft/describe';
import { emergencyNumber } from './emergencyNumber';
import type { Message, TripFacts } from './facts';
import { toMessage } from './message';
import { describeFix, describeRoute, dueTime, phoneFor, placeDetails } from './phrases';

interface AtSending {
  lastPoint?: TrackPoint;
  now: number;
}

function positionLine({ plan, zone }: TripFacts, { lastPoint, now }: AtSending): string {
  if (!lastPoint) {
    return `No position received. Left from ${placeDetails(plan.start).join(', ')}`;
  }
  const age = formatDuration(now - Date.parse(lastPoint.recordedAt));
  return `Last position ${describeFix(lastPoint, now, zone)}, ${age} before this text`;
}

/** Enough to make a report even if the plan text never came and the link will not open. */
export function overdueMessage(
  facts: TripFacts,
  readerPhone: string,
  atSending: AtSending,
): Message {
  const { boater, craft, plan, viewUrl } = facts;
  const headline = `OVERDUE: ${boater.fullName} has not checked in from the water.`;
  const callThem = `Call them: ${phoneFor(boater, readerPhone)}.`;
  const emergency = emergencyNumber(regionOf(readerPhone)) ?? 'your emergency number';
  return toMessage(`${headline} ${callThem}`, [
    headline,
    viewUrl,
    `${callThem} No answer? Call ${emergency} now, ask for the coast guard and read out:`,
    positionLine(facts, atSending),
    ...describeWatercraft(craft),
    describeRoute(plan),
    `${plan.peopleAboard} aboard, due ${dueTime(facts)}.`,
    'Replies are not read.',
  ]);
}
