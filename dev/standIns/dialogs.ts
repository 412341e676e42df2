import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Dialogs } from '../../src/types/systemUi';

interface OpenDialog {
  title: string;
  message: string;
  buttons: { label: string; press: () => void }[];
}

export interface StandInDialogs extends Dialogs {
  store: StoreApi<{ open?: OpenDialog }>;
}

export function standInDialogs(): StandInDialogs {
  const store = createStore<{ open?: OpenDialog }>(() => ({}));

  const ask = (title: string, message: string, labels: string[]): Promise<string> =>
    new Promise(resolve => {
      const buttons = labels.map(label => ({
        label,
        press() {
          store.setState({ open: undefined });
          resolve(label);
        },
      }));
      store.setState({ open: { title, message, buttons } });
    });

  return {
    store,
    async confirm({ title, message, cancelLabel, confirmLabel }) {
      return (await ask(title, message, [cancelLabel, confirmLabel])) === confirmLabel;
    },
    async tell(title, message) {
      await ask(title, message, ['OK']);
    },
  };
}
