import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AddressBookIndex } from '../../services/addressBookIndex';
import type { ImportedContact } from '../../types/routes';
import type { AddressBookEntry } from '../../types/systemUi';
import { SearchInput } from '../form/Input';
import { RowCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { ListScreen } from '../ui/Screen';

interface Props {
  book: AddressBookIndex;
  notice?: ReactElement;
  /** Offered when nobody matches. */
  wayOn: ReactNode;
  onPick: (contact: ImportedContact) => void;
}

function Person({
  entry: { name, email, phones },
  onPick,
}: { entry: AddressBookEntry } & Pick<Props, 'onPick'>): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const pick = (phone: string): void => onPick({ name, email, phone });

  if (phones.length === 1) {
    return (
      <RowCard>
        <Row title={name} detail={phones[0].number} onPress={() => pick(phones[0].number)} />
      </RowCard>
    );
  }
  const detail = choosing
    ? t('contacts.import.which')
    : t('contacts.import.numbers', { total: phones.length });
  return (
    <RowCard>
      <Row
        title={name}
        detail={detail}
        immediate={choosing}
        onPress={() => setChoosing(!choosing)}
      />
      {choosing &&
        phones.map(({ label, number }, index) => (
          <Row
            key={index}
            icon="call-outline"
            title={number}
            detail={label}
            onPress={() => pick(number)}
          />
        ))}
    </RowCard>
  );
}

export function AddressBookList({ book, notice, wayOn, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const searched = useDeferredValue(typed);
  const matches = useMemo(() => book.search(searched), [book, searched]);

  return (
    <ListScreen
      top={
        <SearchInput label={t('contacts.import.search')} value={typed} onChangeText={setTyped} />
      }
      data={matches}
      renderItem={({ item }) => <Person entry={item} onPick={onPick} />}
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
  );
}
