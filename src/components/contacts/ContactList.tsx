import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedContact } from '../../../domain/contact';
import { LIMITS } from '../../../domain/limits';
import type { Navigation } from '../../types/routes';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ContactCard } from './ContactCard';

export function ContactList({ contacts }: { contacts: ListedContact[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();

  if (contacts.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('contacts.emptyTitle')}
        body={t('contacts.emptyBody')}
      />
    );
  }
  return (
    <>
      <AppText colour="muted">
        {t('contacts.tally', { saved: contacts.length, most: LIMITS.contacts })}
      </AppText>
      {contacts.map(contact => (
        <ContactCard
          key={contact.id}
          contact={contact}
          onEdit={() => navigation.navigate('ContactEdit', { id: contact.id })}
        />
      ))}
    </>
  );
}
