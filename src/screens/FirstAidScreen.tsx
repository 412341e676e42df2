import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallForHelp } from '../components/CallForHelp';
import { AppText } from '../components/ui/AppText';
import { RowCard } from '../components/ui/Card';
import type { IconName } from '../components/ui/Icon';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { FIRST_AID_TOPICS, type FirstAidTopic } from '../i18n/en/firstAidTopics';
import type { ScreenProps } from '../types/routes';

const TOPICS: [FirstAidTopic, IconName][] = [
  ['drowning', 'help-buoy-outline'],
  ['hypothermia', 'snow-outline'],
  ['bleeding', 'water-outline'],
  ['fractures', 'bandage-outline'],
  ['heat', 'sunny-outline'],
  ['jellyfish', 'flash-outline'],
];

export function FirstAidScreen({ navigation }: ScreenProps<'FirstAid'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <CallForHelp />
      <RowCard>
        {TOPICS.map(([topic, icon]) => (
          <Row
            key={topic}
            icon={icon}
            title={FIRST_AID_TOPICS[topic].title}
            onPress={() => navigation.navigate('FirstAidSteps', { topic, step: 1 })}
          />
        ))}
      </RowCard>
      <AppText variant="caption" colour="muted">
        {t('firstAid.caveat')}
      </AppText>
    </Screen>
  );
}
