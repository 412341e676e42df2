export interface Notice {
  /** A notice replaces an earlier one with the same id, whether scheduled or showing. */
  id: string;
  title: string;
  body: string;
  /** Adds the Extend and End buttons. Both open the app. */
  withTripActions?: boolean;
}

export type NoticeAction = 'open' | 'extend' | 'end';

export interface Notifier {
  show(notice: Notice): Promise<void>;
  /** Fires with the app closed and no signal. `at` is in the future. */
  schedule(notice: Notice, at: number): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Set once at start-up. Also hears of the tap that launched the app. */
  onAction(handler: (action: NoticeAction) => void): void;
}
