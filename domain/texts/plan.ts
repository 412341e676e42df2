import { formatDuration } from '../time';
import { ALERT_AFTER } from '../trip/timeline';
import { describeWatercraft } from '../watercraft/describe';
import type { Message, TripFacts, UnlinkedFacts } from './facts';
import { toMessage } from './message';
import { describeRoute, dueTime, mapLink, phoneFor } from './phrases';

/** The plan itself, whether the server or the boater's own phone sends it. */
export function planLines(facts: UnlinkedFacts): string[] {
  const { craft, plan } = facts;
  return [
    `Due back ${dueTime(facts)}. ${plan.peopleAboard} aboard.`,
    describeRoute(plan),
    ...describeWatercraft(craft),
    `Start: ${mapLink(plan.start)}`,
  ];
}

export function planMessage(facts: TripFacts, readerPhone: string): Message {
  const { boater, viewUrl } = facts;
  return toMessage(`Float plan from ${boater.fullName}, due back ${dueTime(facts)}`, [
    `Float plan from ${boater.fullName}, ${phoneFor(boater, readerPhone)}`,
    viewUrl,
    ...planLines(facts),
    `Due Ashore will text you if they are ${formatDuration(ALERT_AFTER)} late.`,
  ]);
}
