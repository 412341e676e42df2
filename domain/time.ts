import moment from 'moment';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** ISO 8601 in UTC with milliseconds, as stored and sent. Arithmetic uses epoch milliseconds. */
export type Instant = string;

export interface Clock {
  now(): number;
}

/** A time zone's offset and label at one moment, since both change with daylight saving. */
export type Zone = (at: number) => { offsetMinutes: number; label: string };

export const UTC: Zone = () => ({ offsetMinutes: 0, label: 'UTC' });

export function toInstant(at: number): Instant {
  return new Date(at).toISOString();
}

export function roundUpToMinute(at: number): number {
  return Math.ceil(at / MINUTE) * MINUTE;
}

function wallClock(at: number, zone: Zone, pattern: string): string {
  return moment.utc(at + zone(at).offsetMinutes * MINUTE).format(pattern);
}

/** "5:30 PM PDT" */
export function formatTime(at: number, zone: Zone): string {
  return `${wallClock(at, zone, 'h:mm A')} ${zone(at).label}`;
}

/** "Sat Jun 12, 2027" */
export function formatDate(at: number, zone: Zone): string {
  return wallClock(at, zone, 'ddd MMM D, YYYY');
}

/** "Sat Jun 12, 5:30 PM PDT" */
export function formatDayAndTime(at: number, zone: Zone): string {
  return `${wallClock(at, zone, 'ddd MMM D')}, ${formatTime(at, zone)}`;
}

/** The time alone on the day of `now`, and with its day on any other. */
export function formatTimeFrom(now: number, at: number, zone: Zone): string {
  const sameDay = formatDate(now, zone) === formatDate(at, zone);
  return sameDay ? formatTime(at, zone) : formatDayAndTime(at, zone);
}

/** "48 min", "4 h", "1 h 5 min", "2 d 3 h". */
export function formatDuration(span: number): string {
  const whole = Math.max(0, span);
  const days = Math.floor(whole / DAY);
  const hours = Math.floor((whole % DAY) / HOUR);
  const minutes = Math.floor((whole % HOUR) / MINUTE);
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${minutes} min`;
}
