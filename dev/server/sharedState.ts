// The emulator runs each function in a process of its own, so what they share is kept in files.

import { appendFileSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { toInstant, type Clock } from '../../domain/time';

export interface DevSettings {
  siteUrl: string;
  smtpPort: number;
  mapboxToken?: string;
  clockOffset: number;
  push: 'ok' | 'fail';
}

export interface SentMessage {
  channel: 'sms' | 'mail' | 'push';
  to: string;
  subject?: string;
  body: string;
  /** By the dev clock. */
  sentAt: string;
}

export interface SharedState {
  clock: Clock;
  settings(): DevSettings;
  saveSettings(settings: DevSettings): void;
  messages(): SentMessage[];
  addMessage(message: Omit<SentMessage, 'sentAt'>): void;
}

export function sharedStateIn(folder: string): SharedState {
  const settingsFile = join(folder, 'settings.json');
  const messagesFile = join(folder, 'messages.jsonl');
  const settings = (): DevSettings => JSON.parse(readFileSync(settingsFile, 'utf8'));
  const clock = { now: () => Date.now() + settings().clockOffset };

  return {
    clock,
    settings,
    saveSettings(changed) {
      // Renamed into place, so that no reader meets half a file.
      writeFileSync(`${settingsFile}.new`, JSON.stringify(changed));
      renameSync(`${settingsFile}.new`, settingsFile);
    },
    messages() {
      const lines = readFileSync(messagesFile, { encoding: 'utf8', flag: 'a+' }).split('\n');
      return lines.slice(0, -1).map(line => JSON.parse(line));
    },
    addMessage(message) {
      const sentAt = toInstant(clock.now());
      appendFileSync(messagesFile, `${JSON.stringify({ ...message, sentAt })}\n`);
    },
  };
}
