import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withTextsOn } from '../../domain/contact';
import { formatPhone } from '../../domain/phone';
import { planMessage } from '../../domain/texts/plan';
import { formatTimeFrom } from '../../domain/time';
import { ALERT_AFTER } from '../../domain/trip/timeline';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { PermissionWarning } from '../components/setup/TripPermissions';
import { AppText } from '../components/ui/AppText';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Card, RowCard } from '../components/ui/Card';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { TextBubble } from '../components/ui/TextBubble';
import { useServices, useUser } from '../context/ServicesContext';
import { useAccount } from '../hooks/queries/useAccount';
import { useTripFacts } from '../hooks/useLocalTrips';
import { useHomeRegion } from '../hooks/usePreferences';
import type { ScreenProps } from '../types/routes';

export function PlanSummaryScreen({ navigation, route }: ScreenProps<'PlanSummary'>): ReactNode {
  const { choices } = route.params;
  const { t } = useTranslation();
  const { clock, device, haptics, siteUrl } = useServices();
  const { account, trips } = useUser();
  const readers = withTextsOn(useAccount().data?.contacts ?? []);
  const region = useHomeRegion();
  const facts = useTripFacts(choices);
  const alertTime = formatTimeFrom(
    clock.now(),
    Date.parse(choices.expectedReturnAt) + ALERT_AFTER,
    device.zone,
  );

  async function submit(): Promise<void> {
    await account.checkClock();
    const tripId = await trips.actions.file(choices);
    haptics.picked();
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs' }, { name: 'ActiveTrip', params: { tripId } }],
    });
  }

  return (
    <Screen footer={<Button icon="paper-plane" label={t('summary.submit')} onPress={submit} />}>
      <ConnectionBanner offlineBody={t('summary.offline')} />
      <Banner
        tone="primary"
        icon="alarm-outline"
        title={t('summary.endBy', { time: alertTime })}
        body={t('summary.needsSignal')}
      />
      <PermissionWarning kind="location" />
      <PermissionWarning kind="notifications" />
      {facts && readers[0] && (
        <Section title={t('summary.text')}>
          <Card>
            {/* The server makes the link's token when it takes the plan. */}
            <TextBubble
              text={planMessage({ ...facts, viewUrl: `${siteUrl}/t/...` }, readers[0].phone).sms}
            />
            {choices.notes && (
              <AppText colour="muted">{t('summary.notes', { notes: choices.notes })}</AppText>
            )}
          </Card>
        </Section>
      )}
      <Section title={t('summary.readers')}>
        <RowCard>
          {readers.map(({ id, name, phone }) => (
            <Row
              key={id}
              icon="person-circle-outline"
              title={name}
              detail={formatPhone(phone, region)}
            />
          ))}
        </RowCard>
      </Section>
    </Screen>
  );
}
