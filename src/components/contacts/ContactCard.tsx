import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import type { ListedContact } from '../../../domain/contact';
import { formatPhone } from '../../../domain/phone';
import { useServices, useUser } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useHomeRegion } from '../../hooks/usePreferences';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardBody, RowCard } from '../ui/Card';
import { Inline, Stack } from '../ui/Layout';
import { Row } from '../ui/Row';
import { TextStatus } from './TextStatus';

export function ContactCard({
  contact,
  onEdit,
}: {
  contact: ListedContact;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { dialogs } = useServices();
  const region = useHomeRegion();
  const { account } = useUser();
  const { name, lastText, textsEnabled } = contact;
  const toggle = useAction(() => account.saveContact({ ...contact, textsEnabled: !textsEnabled }));

  async function sendTest(): Promise<void> {
    const outcome =
      (await account.sendTestText(contact.id)) === 'sent' ? 'testSent' : 'testNotSent';
    await dialogs.tell(t(`contacts.${outcome}.title`), t(`contacts.${outcome}.body`, { name }));
  }

  return (
    <RowCard>
      <Row
        icon="person-circle-outline"
        title={name}
        detail={formatPhone(contact.phone, region)}
        onPress={onEdit}
      >
        {lastText && <TextStatus state={lastText} label={t(`contacts.lastText.${lastText}`)} />}
      </Row>
      <CardBody>
        <Inline>
          <Stack fill>
            <AppText>{t(textsEnabled ? 'contacts.textsOn' : 'contacts.textsOff')}</AppText>
          </Stack>
          <Switch
            accessibilityLabel={t('contacts.textsTo', { name })}
            value={toggle.busy ? !textsEnabled : textsEnabled}
            onValueChange={toggle.run}
            trackColor={{ true: colours.primary, false: colours.outline }}
            thumbColor={colours.onHeader}
          />
        </Inline>
      </CardBody>
      {textsEnabled && (
        <Button
          kind="quiet"
          icon="chatbubble-outline"
          label={t('contacts.sendTest')}
          spokenLabel={t('contacts.sendTestTo', { name })}
          onPress={sendTest}
        />
      )}
    </RowCard>
  );
}
