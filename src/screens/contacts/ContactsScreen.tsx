import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { RecordListScreen } from '../../components/layout/RecordListScreen';
import { CardList } from '../../components/lists/CardList';
import { NoMatchesState } from '../../components/lists/NoMatchesState';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchBox } from '../../components/ui/SearchBox';
import { useDebouncedSearch } from '../../components/ui/useDebouncedSearch';
import {
  type Contact,
  type ContactKind,
  filterContacts,
} from '../../domain/contact';
import { useContacts } from '../../state/lookups';
import { useScope } from '../../state/scope';
import { useAppNavigation } from '../navigation';
import { ContactRow } from './ContactRow';

function renderContact({ item }: ListRenderItemInfo<Contact>) {
  return <ContactRow contact={item} />;
}

export function ContactsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useContacts(useScope().businessIds);
  const [kind, setKind] = useState<ContactKind>();
  const { text, search, changeText } = useDebouncedSearch();
  const matches = useMemo(
    () => filterContacts(query.data ?? [], { kind, search }),
    [query.data, kind, search],
  );
  const hasContacts = Boolean(query.data?.length);

  function clearFilters() {
    setKind(undefined);
    changeText('');
  }

  const emptyState = hasContacts ? (
    <NoMatchesState
      title={t('contacts.empty.noMatch')}
      onClearFilters={clearFilters}
    />
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title={t('contacts.empty.title')}
      message={t('contacts.empty.message')}
    />
  );

  return (
    <RecordListScreen
      title={t('more.Contacts.title')}
      toolbar={
        hasContacts && (
          <>
            <SearchBox
              label={t('contacts.search')}
              value={text}
              onChange={changeText}
            />
            <ChipGroup<ContactKind | undefined>
              label={t('contacts.kind')}
              options={[
                { value: undefined, label: t('common.all') },
                { value: 'client', label: t('contacts.clients') },
                { value: 'vendor', label: t('contacts.vendors') },
              ]}
              value={kind}
              onChange={setKind}
            />
          </>
        )
      }
      addLabel={t('contacts.add')}
      onAdd={() => navigation.navigate('ContactEditor', { kind })}
    >
      <QueryContent query={query}>
        {() => (
          <CardList
            data={matches}
            scrollResetKey={`${kind} ${search}`}
            keyExtractor={contact => contact.id}
            renderItem={renderContact}
            ListEmptyComponent={emptyState}
            hasFloatingButton
          />
        )}
      </QueryContent>
    </RecordListScreen>
  );
}
