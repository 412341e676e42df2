import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { SignalDevice } from '../../../domain/signalLight';
import { formatTimeFrom } from '../../../domain/time';
import { useServices, useUser } from '../../context/ServicesContext';
import { useConfirm } from '../../hooks/useConfirm';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Icon } from '../ui/Icon';
import { Columns, Inline } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { LightProblem } from './LightProblem';

export function LightControls({
  light: { label, lastBatteryPct, lastSeenAt },
}: {
  light: SignalDevice;
}): ReactNode {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const { signalLight } = useUser();
  const confirm = useConfirm();
  const { busy, connected, on, problem } = useStore(signalLight.store);

  const notConnected = busy ? 'light.connecting' : 'light.disconnected';

  async function forget(): Promise<void> {
    if (await confirm(t('light.forgetTitle'), t('light.forgetBody'), t('light.forgetConfirm')))
      await signalLight.forget();
  }

  const footer = (
    <>
      <Columns gap={8}>
        <Button
          kind="secondary"
          label={t('light.test')}
          disabled={busy || on}
          onPress={() => signalLight.send('test')}
        />
        <Button
          kind="secondary"
          label={t('light.turnOff')}
          disabled={busy}
          onPress={() => signalLight.send('off')}
        />
      </Columns>
      <Button
        icon="flash"
        label={t('light.turnOn')}
        disabled={busy}
        onPress={() => signalLight.send('on')}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <LightProblem problem={problem} />
      {on && (
        <Banner tone="success" icon="flash" title={t('light.onTitle')} body={t('light.onBody')} />
      )}
      <Card>
        <Inline gap={8}>
          <Icon name="flashlight-outline" />
          <AppText role="heading" variant="heading">
            {label}
          </AppText>
        </Inline>
        <Fact
          label={t('light.connection')}
          value={t(connected ? 'light.connected' : notConnected)}
        />
        <Fact
          label={t('light.battery')}
          value={lastBatteryPct === undefined ? t('light.unknown') : `${lastBatteryPct}%`}
        />
        {lastSeenAt && (
          <Fact
            label={t('light.lastSeen')}
            value={formatTimeFrom(clock.now(), Date.parse(lastSeenAt), device.zone)}
          />
        )}
      </Card>
      <Button kind="quiet" label={t('light.forget')} disabled={busy} onPress={forget} />
    </Screen>
  );
}
