import type { Message, TripFacts } from './facts';
import { toMessage } from './message';
import { phoneFor } from './phrases';

export function testMessage(boater: TripFacts['boater'], readerPhone: string): Message {
  return toMessage(`Test: ${boater.fullName} added you as an emergency contact`, [
    `Test from ${boater.fullName}, ${phoneFor(boater, readerPhone)}. Nothing is wrong.`,
    'They added you as an emergency contact in Due Ashore, which texts you if they are late back from the water.',
    'Save this number and let it through Do Not Disturb.',
  ]);
}
