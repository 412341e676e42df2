import type { ReactNode } from 'react';
import { ContactForm } from '../components/contacts/ContactForm';
import { useAccount } from '../hooks/queries/useAccount';
import type { ScreenProps } from '../types/routes';

export function ContactEditScreen({ navigation, route }: ScreenProps<'ContactEdit'>): ReactNode {
  const contact = useAccount().data?.contacts.find(({ id }) => id === route.params.id);
  return (
    <ContactForm contact={contact} imported={route.params.imported} onDone={navigation.goBack} />
  );
}
