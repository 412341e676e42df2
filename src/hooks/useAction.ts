import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { problemText } from '../services/problemText';

/** Runs what a tap asks for: once at a time, and with any failure shown. */
export function useAction(action: () => unknown): { run: () => Promise<void>; busy: boolean } {
  const { t } = useTranslation();
  const { dialogs, haptics } = useServices();
  const [busy, setBusy] = useState(false);
  // State alone would let a second tap in before the next render.
  const running = useRef(false);

  async function run(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action();
    } catch (error) {
      haptics.failed();
      void dialogs.tell(t('problem.title'), problemText(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
