import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalTrip } from '../../../domain/trip/localTrip';
import { useOwnText } from '../../hooks/useOwnText';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function OwnTextButton({ trip }: { trip: LocalTrip }): ReactNode {
  const { t } = useTranslation();
  const compose = useOwnText(trip);
  if (!compose) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="chatbubble-outline"
        label={t('trip.textYourself')}
        onPress={() => compose()}
      />
      <AppText variant="caption">{t('trip.textYourselfHint')}</AppText>
    </>
  );
}
