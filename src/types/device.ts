import type { Zone } from '../../domain/time';

export interface Device {
  /** The country set on the phone, such as `US`. */
  region(): string;
  /** The IANA name of the phone's time zone. */
  timeZone(): string;
  zone: Zone;
  /** Undefined when the phone will not say. Never rejects. */
  batteryPct(): Promise<number | undefined>;
  newId(): string;
  /** Calls back whenever the app comes to the front. Returns a function that stops listening. */
  onForeground(listener: () => void): () => void;
}

export interface Network {
  /** What the system claims, at once and on each change. Only a request can prove it. */
  onChange(listener: (connected: boolean) => void): () => void;
}

export interface Haptics {
  picked(): void;
  succeeded(): void;
  failed(): void;
}

export interface AudioPlayer {
  /** Loops a bundled clip (its file name without `.mp3`) in place of any other. */
  loop(clip: string): Promise<void>;
  /** Also stops a clip that is still loading. */
  stop(): void;
}
