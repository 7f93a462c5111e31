import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/layout/Column';
import { TabScreen } from '../../components/layout/TabScreen';
import { NoMatchesState } from '../../components/lists/NoMatchesState';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { FloatingAddButton } from '../../components/ui/FloatingAddButton';
import { SearchBox } from '../../components/ui/SearchBox';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useDebouncedSearch } from '../../components/ui/useDebouncedSearch';
import type { InvoiceKind, InvoiceStatus } from '../../domain/invoices/invoice';
import { useUsedStatuses } from '../../state/invoices';
import { useScope } from '../../state/scope';
import { useAppNavigation } from '../navigation';
import { listKindOptions, listStatusOptions } from './list/filterOptions';
import { InvoiceList } from './list/InvoiceList';
import { NoInvoicesState } from './list/NoInvoicesState';
import { UnpaidTotalsCard } from './list/UnpaidTotalsCard';

export function InvoicesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { businesses, businessIds } = useScope();
  const { data: usedStatuses = [] } = useUsedStatuses(businessIds);
  const [selectedKind, setSelectedKind] = useState<InvoiceKind>();
  const [selectedStatus, setSelectedStatus] = useState<InvoiceStatus>();
  const { text, search, changeText } = useDebouncedSearch();

  // A selection resets to the default when its option is removed.
  const kinds = listKindOptions(usedStatuses);
  const kind = kinds.find(option => option === selectedKind) ?? 'invoice';
  const statuses = listStatusOptions(kind, usedStatuses);
  const status = statuses.find(option => option === selectedStatus);
  const newKind = kind === 'quote' ? 'quote' : 'invoice';

  function clearFilters() {
    setSelectedStatus(undefined);
    changeText('');
  }

  const toolbar = (
    <>
      <Column gap="sm">
        {kinds.length > 1 && (
          <SegmentedControl
            label={t('invoices.kindLabel')}
            value={kind}
            onChange={setSelectedKind}
            options={kinds.map(value => ({
              value,
              label: t(`invoices.list.kinds.${value}`),
            }))}
          />
        )}
        <SearchBox
          label={t('invoices.list.search')}
          value={text}
          onChange={changeText}
        />
      </Column>
      <ChipGroup<InvoiceStatus | undefined>
        label={t('invoices.list.status')}
        value={status}
        onChange={setSelectedStatus}
        options={[
          { value: undefined, label: t('common.all') },
          ...statuses.map(value => ({
            value,
            label: t(`invoices.status.${value}`),
          })),
        ]}
        isScrollable
      />
    </>
  );

  const totalsCard = (
    <UnpaidTotalsCard
      filter={{ businessIds }}
      onPress={(figureStatus, currency) =>
        navigation.navigate('InvoiceResults', {
          title: t(`invoices.list.titles.${figureStatus}`),
          status: figureStatus,
          businessIds: businesses
            .filter(business => business.baseCurrency === currency)
            .map(business => business.id),
        })
      }
    />
  );

  const noMatchState = (
    <NoMatchesState
      title={t(`invoices.empty.noMatch.${kind}`)}
      onClearFilters={clearFilters}
    />
  );

  return (
    <TabScreen title={t('common.tabs.Invoices')} toolbar={toolbar}>
      <InvoiceList
        filter={{ businessIds, kind, status, search }}
        header={kind === 'invoice' && !search ? totalsCard : undefined}
        emptyState={status || search ? noMatchState : <NoInvoicesState />}
        hasFloatingButton
      />
      <FloatingAddButton
        label={t(`invoices.new.${newKind}`)}
        onPress={() => navigation.navigate('InvoiceEditor', { kind: newKind })}
      />
    </TabScreen>
  );
}
