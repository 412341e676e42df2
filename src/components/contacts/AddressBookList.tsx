import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressBookIndex } from '../../services/addressBookIndex';
import type { ImportedContact } from '../../types/routes';
import type { AddressBookEntry } from '../../types/systemUi';
import { SearchInput } from '../form/Input';
import { Card, RowCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { ListScreen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';

interface Props {
  book: AddressBookIndex;
  notice?: ReactElement;
  /** Offered when nobody matches. */
  wayOn: ReactNode;
  onPick: (contact: ImportedContact) => void;
}

export function AddressBookList({ book, notice, wayOn, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [undecided, setUndecided] = useState<AddressBookEntry>();
  const searched = useDeferredValue(typed);
  const matches = useMemo(() => book.search(searched), [book, searched]);

  function pick({ name, email }: AddressBookEntry, phone: string): void {
    setUndecided(undefined);
    onPick({ name, email, phone });
  }

  function rowFor(entry: AddressBookEntry): ReactElement {
    const [{ number }, ...others] = entry.phones;
    return others.length === 0 ? (
      <Row title={entry.name} detail={number} onPress={() => pick(entry, number)} />
    ) : (
      <Row
        title={entry.name}
        detail={t('contacts.import.numbers', { total: entry.phones.length })}
        onPress={() => setUndecided(entry)}
      />
    );
  }

  return (
    <>
      <ListScreen
        top={
          <SearchInput label={t('contacts.import.search')} value={typed} onChangeText={setTyped} />
        }
        data={matches}
        renderItem={({ item }) => <Card flush>{rowFor(item)}</Card>}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={notice}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('contacts.import.nobody')}
            body={t('contacts.import.nobodyBody')}
          >
            {wayOn}
          </EmptyState>
        }
      />
      {undecided && (
        <Sheet
          title={undecided.name}
          body={t('contacts.import.which')}
          onClose={() => setUndecided(undefined)}
        >
          <RowCard>
            {undecided.phones.map(({ label, number }, index) => (
              <Row
                key={index}
                title={number}
                detail={label}
                onPress={() => pick(undecided, number)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
