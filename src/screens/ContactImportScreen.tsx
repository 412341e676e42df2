import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressBookList } from '../components/contacts/AddressBookList';
import { PermissionButton } from '../components/setup/PermissionButton';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Loaded } from '../components/ui/Loaded';
import { Screen } from '../components/ui/Screen';
import { useAddressBook } from '../hooks/queries/useAddressBook';
import { usePermission } from '../hooks/queries/usePermission';
import type { ScreenProps } from '../types/routes';

function LoadedAddressBook(list: Omit<ComponentProps<typeof AddressBookList>, 'book'>): ReactNode {
  return (
    <Loaded query={useAddressBook()}>{book => <AddressBookList book={book} {...list} />}</Loaded>
  );
}

export function ContactImportScreen({ navigation }: ScreenProps<'ContactImport'>): ReactNode {
  const { t } = useTranslation();
  const { state } = usePermission('contacts');
  const typeInstead = (
    <Button
      kind="quiet"
      label={t('contacts.import.typeInstead')}
      onPress={() => navigation.replace('ContactEdit', {})}
    />
  );

  if (!state) return null;
  if (state === 'askable' || state === 'blocked') {
    return (
      <Screen>
        <EmptyState
          icon="people-outline"
          {...t(`contacts.import.${state}`, { returnObjects: true })}
        >
          <PermissionButton kind="contacts" />
          {typeInstead}
        </EmptyState>
      </Screen>
    );
  }

  const limitedNotice = (
    <Banner
      tone="primary"
      icon="information-circle"
      {...t('contacts.import.limited', { returnObjects: true })}
    >
      <PermissionButton kind="contacts" />
    </Banner>
  );
  return (
    <LoadedAddressBook
      notice={state === 'limited' ? limitedNotice : undefined}
      wayOn={typeInstead}
      onPick={imported => navigation.replace('ContactEdit', { imported })}
    />
  );
}
