import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shareUpdateText } from '../../../domain/texts/composer';
import { lastKnownPoint, type LocalTrip } from '../../../domain/trip/localTrip';
import { useServices } from '../../context/ServicesContext';
import { useTripFacts } from '../../hooks/useLocalTrips';
import { RowCard } from '../ui/Card';
import { Row } from '../ui/Row';

export function ShareRows({ trip }: { trip: LocalTrip }): ReactNode {
  const { t } = useTranslation();
  const { clock, haptics, sharing } = useServices();
  const [copied, setCopied] = useState(false);
  const facts = useTripFacts(trip.plan);
  const viewUrl = trip.server?.viewUrl;
  if (!facts) return null;

  const share = (): Promise<void> =>
    sharing.share(
      shareUpdateText({ ...facts, viewUrl }, { lastPoint: lastKnownPoint(trip), now: clock.now() }),
    );

  function copy(link: string): void {
    sharing.copy(link);
    haptics.succeeded();
    setCopied(true);
  }

  return (
    <RowCard>
      <Row
        icon="share-outline"
        title={t('trip.share')}
        detail={t('trip.shareHint')}
        immediate
        onPress={share}
      />
      {viewUrl && (
        <Row
          icon={copied ? 'checkmark' : 'link-outline'}
          title={t(copied ? 'trip.linkCopied' : 'trip.copyLink')}
          immediate
          onPress={() => copy(viewUrl)}
        />
      )}
    </RowCard>
  );
}
