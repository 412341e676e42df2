import type { Clock } from '../../domain/time';
import type { Notice, NoticeAction, Notifier } from '../../src/types/notifier';
import type { SimulatedPhone } from './simulatedPhone';

export interface StandInNotifier extends Notifier {
  showDue(): Promise<void>;
  tap(notice: Notice, action: NoticeAction): Promise<void>;
}

export function standInNotifier(phone: SimulatedPhone, clock: Clock): StandInNotifier {
  let onAction: ((action: NoticeAction) => void) | undefined;

  async function cancel(id: string): Promise<void> {
    phone.setState(({ scheduled, showing }) => ({
      scheduled: scheduled.filter(({ notice }) => notice.id !== id),
      showing: showing.filter(notice => notice.id !== id),
    }));
  }

  async function show(notice: Notice): Promise<void> {
    await cancel(notice.id);
    phone.setState(({ showing }) => ({ showing: [...showing, notice] }));
  }

  return {
    cancel,
    show,
    async schedule(notice, at) {
      await cancel(notice.id);
      phone.setState(({ scheduled }) => ({ scheduled: [...scheduled, { notice, at }] }));
    },
    onAction(handler) {
      onAction = handler;
    },
    async showDue() {
      for (const { notice, at } of phone.getState().scheduled) {
        if (at <= clock.now()) await show(notice);
      }
    },
    async tap(notice, action) {
      await cancel(notice.id);
      onAction?.(action);
    },
  };
}
