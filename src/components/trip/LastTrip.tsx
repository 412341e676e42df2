import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../hooks/queries/useHistory';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { TripRow } from './TripRow';

export function LastTrip(): ReactNode {
  const { t } = useTranslation();
  const trips = useHistory().data;
  if (!trips) return null;
  return (
    <Section title={t('home.lastTrip')}>
      {trips[0] ? (
        <TripRow trip={trips[0]} />
      ) : (
        <Card flush>
          <Row
            icon="boat-outline"
            title={t('history.emptyTitle')}
            detail={t('history.emptyBody')}
          />
        </Card>
      )}
    </Section>
  );
}
