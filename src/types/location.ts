import type { Position } from '../../domain/position';
import type { Place } from '../../domain/trip/trip';

export interface Fix extends Position {
  accuracyM: number;
  /** When the receiver took it. Phones hand out cached fixes, so this can be long ago. */
  takenAt: number;
}

export interface Locator {
  /** One fix, or null when there is none in time or no permission. Never prompts or rejects. */
  currentFix(): Promise<Fix | null>;
}

/** Keeps GPS and the app running in the background. Never prompts for permission. */
export interface Tracker {
  /** Safe to repeat. `notice` is Android's ongoing notification. */
  start(notice: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
  /**
   * Set once at start-up. Fixes come between once a second and once a minute, also in Android's
   * headless task, which stays alive until the promise settles. Null means awake with no fix.
   */
  onFix(handler: (fix: Fix | null) => Promise<void>): void;
}

export interface FoundPlace extends Place {
  /** State or country, to tell namesakes apart. */
  area?: string;
  distanceM?: number;
}

export interface PlaceSearch {
  /** Places by name, nearest to `near` first, or the one position that was typed. */
  search(typed: string, near?: Position): FoundPlace[];
}
