import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { formatDayAndTime } from '../../../domain/time';
import type { AlertLog } from '../../../domain/trip/trip';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../../hooks/queries/useAccount';
import { useHomeRegion } from '../../hooks/usePreferences';
import { TextStatus } from '../contacts/TextStatus';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Row } from '../ui/Row';

// A day of retries makes hundreds of rows.
const ROWS_PER_TAP = 30;

function AlertRow({
  alert: { kind, recipient, sentAt, result, error },
}: {
  alert: AlertLog;
}): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const region = useHomeRegion();
  const contact = useAccount().data?.contacts.find(({ phone }) => phone === recipient);
  const address = recipient.includes('@') ? recipient : formatPhone(recipient, region);
  const to = contact ? `${contact.name}, ${address}` : address;
  return (
    <Row
      title={t(`alertKinds.${kind}`)}
      detail={`${to}\n${formatDayAndTime(Date.parse(sentAt), device.zone)}`}
    >
      {result === 'ok' ? (
        <TextStatus state="sent" label={t('history.sent')} />
      ) : (
        <TextStatus state="failed" label={t('history.failed', { reason: error })} />
      )}
    </Row>
  );
}

export function AlertList({ alerts }: { alerts: AlertLog[] }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_PER_TAP);
  return (
    <RowCard>
      {alerts.length === 0 && <Row title={t('history.noAlerts')} />}
      {alerts.slice(0, shown).map(alert => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      {alerts.length > shown && (
        <Button
          kind="quiet"
          label={t('action.showMore')}
          onPress={() => setShown(shown + ROWS_PER_TAP)}
        />
      )}
    </RowCard>
  );
}
