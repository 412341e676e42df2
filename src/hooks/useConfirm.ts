import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';

type Confirm = (title: string, message: string, confirmLabel: string) => Promise<boolean>;

/** Asks before something that cannot be undone. */
export function useConfirm(): Confirm {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return (title, message, confirmLabel) =>
    dialogs.confirm({
      title,
      message,
      confirmLabel,
      cancelLabel: t('action.cancel'),
      destructive: true,
    });
}
