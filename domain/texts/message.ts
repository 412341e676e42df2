import { cleanLine } from '../typedText';
import type { Message } from './facts';
import { foldForSms } from './gsm';

type Lines = (string | undefined)[];

/** Each line is cleaned here, so that no field can start a line or a mail header of its own. */
export function joinLines(lines: Lines): string {
  return lines.flatMap(line => (line ? cleanLine(line) : [])).join('\n');
}

export function toMessage(subject: string, lines: Lines): Message {
  const body = joinLines(lines);
  return { subject: cleanLine(subject), body, sms: foldForSms(body) };
}
