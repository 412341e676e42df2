import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallForHelp } from '../components/CallForHelp';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Columns } from '../components/ui/Layout';
import { Progress } from '../components/ui/Progress';
import { Screen } from '../components/ui/Screen';
import { Status } from '../components/ui/Status';
import { useLoopedClip } from '../hooks/useLoopedClip';
import { clipName, CPR_STEP, FIRST_AID_TOPICS } from '../i18n/en/firstAidTopics';
import type { ScreenProps } from '../types/routes';

export function FirstAidStepsScreen({
  navigation,
  route,
}: ScreenProps<'FirstAidSteps'>): ReactNode {
  const { topic, step } = route.params;
  const { t } = useTranslation();
  const [paused, setPaused] = useState(false);
  const { failed } = useLoopedClip(paused ? undefined : clipName(topic, step));
  const { steps } = FIRST_AID_TOPICS[topic];
  const isCpr = topic === CPR_STEP.topic && step === CPR_STEP.step;

  function show(next: typeof route.params): void {
    setPaused(false);
    navigation.setParams(next);
  }

  const footer = (
    <>
      {!isCpr && (
        <Button
          kind="danger"
          icon="heart"
          label={t('firstAid.cpr')}
          onPress={() => show(CPR_STEP)}
        />
      )}
      <Columns gap={8}>
        <Button
          kind="secondary"
          label={t('firstAid.previous')}
          disabled={step === 1}
          onPress={() => show({ topic, step: step - 1 })}
        />
        <Button
          label={t('firstAid.next')}
          disabled={step === steps.length}
          onPress={() => show({ topic, step: step + 1 })}
        />
      </Columns>
    </>
  );

  return (
    <>
      <Progress step={step} total={steps.length}>
        <Button
          kind="quiet"
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'firstAid.play' : 'firstAid.pause')}
          onPress={() => setPaused(!paused)}
        />
      </Progress>
      <Screen key={step} footer={footer}>
        {failed && <Status icon="volume-mute" colour="warning" label={t('firstAid.noAudio')} />}
        <Card>
          {/* Smaller for CPR, as busy hands cannot scroll. */}
          <AppText variant={isCpr ? 'heading' : 'title'}>{steps[step - 1]}</AppText>
        </Card>
        <CallForHelp />
      </Screen>
    </>
  );
}
