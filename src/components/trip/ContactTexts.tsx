import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { isUnderway, type LocalTrip } from '../../../domain/trip/localTrip';
import { isFailing } from '../../../domain/trip/protection';
import { useOwnText } from '../../hooks/useOwnText';
import { useHomeRegion } from '../../hooks/usePreferences';
import type { Navigation } from '../../types/routes';
import { TextStatus } from '../contacts/TextStatus';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardBody, RowCard } from '../ui/Card';
import { Stack } from '../ui/Layout';
import { Section } from '../ui/Section';

export function ContactTexts({ trip }: { trip: LocalTrip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const region = useHomeRegion();
  const compose = useOwnText(trip);
  if (!trip.server?.texts.length) return null;

  return (
    <Section title={t('trip.texts')}>
      <RowCard>
        {trip.server.texts.map(text => (
          <CardBody key={text.phone}>
            <Stack gap={2}>
              <AppText variant="strong">{text.name}</AppText>
              <AppText variant="caption" colour="muted">
                {formatPhone(text.phone, region)}
              </AppText>
              <TextStatus
                state={text.state}
                label={t(`trip.textStates.${text.state}`, { text: t(`alertKinds.${text.kind}`) })}
              />
            </Stack>
            {isFailing(text) && (
              <Stack gap={8}>
                {isUnderway(trip) && (
                  <Button
                    kind="secondary"
                    label={t('trip.fixNumber')}
                    onPress={() => navigation.navigate('ContactEdit', { id: text.contactId })}
                  />
                )}
                {compose && (
                  <Button
                    kind="secondary"
                    label={t('trip.sendFromPhone')}
                    onPress={() => compose(text.phone)}
                  />
                )}
              </Stack>
            )}
          </CardBody>
        ))}
      </RowCard>
    </Section>
  );
}
