import { useEffect, type ReactNode } from 'react';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { AddContactButtons } from '../components/contacts/AddContactButtons';
import { ContactList } from '../components/contacts/ContactList';
import { Loaded } from '../components/ui/Loaded';
import { Screen } from '../components/ui/Screen';
import { useAccount } from '../hooks/queries/useAccount';

export function ContactsScreen(): ReactNode {
  const account = useAccount();
  const { refetch } = account;

  // How each contact's last text went changes on the server, with nothing done on this phone.
  useEffect(() => {
    void refetch();
  }, [refetch]);

  return (
    <Loaded query={account}>
      {({ contacts }) => (
        <Screen
          footer={<AddContactButtons saved={contacts.length} kind="primary" />}
          onRefresh={refetch}
        >
          <ConnectionBanner />
          <ContactList contacts={contacts} />
        </Screen>
      )}
    </Loaded>
  );
}
