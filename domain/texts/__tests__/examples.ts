import { allClearMessage } from '../allClear';
import {
  shareUpdateText,
  unconfirmedEndText,
  unconfirmedExtensionText,
  unsyncedPlanText,
} from '../composer';
import { overdueMessage } from '../overdue';
import { planMessage } from '../plan';
import { reminderNotice, unconfirmedNotice } from '../reminders';
import { testMessage } from '../test';
import { at, facts, instantAt, lastPoint, READER } from './sampleTrip';

const readAt = time => ({ alertAt: at('18:00'), now: at(time), zone: facts.zone });
const extended = { ...facts, plan: { ...facts.plan, expectedReturnAt: instantAt('19:30') } };

/** One of every text, for the sample trip. */
export const messages = {
  plan: planMessage(facts, READER),
  overdue: overdueMessage(facts, READER, { lastPoint, now: at('18:00') }),
  arrived: allClearMessage(facts, { kind: 'arrived', endedAt: instantAt('18:20') }),
  cancelled: allClearMessage(facts, { kind: 'cancelled', endedAt: instantAt('18:20') }),
  stillOut: allClearMessage(facts, { kind: 'still_out', expectedReturnAt: instantAt('19:30') }),
  test: testMessage(facts.boater, READER),
};

export const composed = {
  unsyncedPlan: unsyncedPlanText(facts),
  end: unconfirmedEndText(facts, { ...readAt('17:40'), cancelled: false }),
  lateCancel: unconfirmedEndText(facts, { ...readAt('18:10'), cancelled: true }),
  extension: unconfirmedExtensionText(extended, readAt('17:40')),
  update: shareUpdateText(facts, { lastPoint, now: at('17:15') }),
};

export const notices = {
  first: reminderNotice('first', readAt('17:30')),
  second: reminderNotice('second', readAt('17:45')),
  end: unconfirmedNotice('end', readAt('17:45')),
  lateExtension: unconfirmedNotice('extension', readAt('18:10')),
};
