import { type ComponentType, memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/layout/QueryContent';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TabScreen } from '../../components/layout/TabScreen';
import { useDashboard } from '../../state/dashboard';
import { useScope } from '../../state/scope';
import { useSetting } from '../../state/settings';
import { BackupDueNotice } from '../backup/BackupDueNotice';
import { useAppNavigation } from '../navigation';
import { PeriodStepper } from '../reports/period/PeriodStepper';
import { usePeriodSelection } from '../reports/period/usePeriodSelection';
import type { DashboardCardProps } from './cards/cardProps';
import { IncomeVersusExpensesCard } from './cards/IncomeVersusExpensesCard';
import { LowStockCard } from './cards/LowStockCard';
import { NoTransactionsCard } from './cards/NoTransactionsCard';
import { OverdueInvoicesCard } from './cards/OverdueInvoicesCard';
import { PeriodFiguresCard } from './cards/PeriodFiguresCard';
import { TodayProfitCard } from './cards/TodayProfitCard';
import { TopCategoriesCard } from './cards/TopCategoriesCard';
import { TopProjectsCard } from './cards/TopProjectsCard';
import { type DashboardBlock, listDashboardBlocks } from './dashboardBlocks';
import { NoCardsState } from './NoCardsState';
import { QuickActions } from './QuickActions';

const PERIOD_UNITS = ['day', 'month', 'quarter', 'year'] as const;

// About one viewport. Later blocks render after these are painted.
const IMMEDIATE_BLOCK_COUNT = 5;

/** The `memo` comparison for a block that does not read `sections`. */
const ignoreProps = () => true;

// Memoized, so that the stepper re-renders before the new figures load.
const BLOCK_COMPONENTS: Record<
  Exclude<DashboardBlock, 'periodStepper'>,
  ComponentType<DashboardCardProps>
> = {
  quickActions: memo(QuickActions, ignoreProps),
  backupDueNotice: memo(BackupDueNotice, ignoreProps),
  noCardsState: NoCardsState,
  todayProfit: memo(TodayProfitCard),
  profitAndLoss: memo(PeriodFiguresCard),
  incomeVersusExpenses: memo(IncomeVersusExpensesCard),
  overdueInvoices: memo(OverdueInvoicesCard, ignoreProps),
  lowStock: memo(LowStockCard, ignoreProps),
  topProjects: memo(TopProjectsCard),
  topCategories: memo(TopCategoriesCard),
};

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const selection = usePeriodSelection();
  const query = useDashboard(useScope().currencyGroups, selection.period);
  const deferredSections = useDeferredValue(query.data);
  const cardKeys = useSetting('dashboardCards')
    .filter(card => card.isVisible)
    .map(card => card.key);
  const periodStepper = (
    <PeriodStepper
      key="periodStepper"
      selection={selection}
      units={PERIOD_UNITS}
    />
  );

  function renderBlocks(sections: DashboardCardProps['sections']) {
    if (sections.every(section => section.isEmpty)) {
      return (
        <>
          <NoTransactionsCard />
          <BackupDueNotice />
          {cardKeys.includes('lowStock') && <LowStockCard />}
        </>
      );
    }
    return listDashboardBlocks(cardKeys).map((block, index) => {
      if (block === 'periodStepper') {
        return periodStepper;
      }
      const Block = BLOCK_COMPONENTS[block];
      const blockSections =
        index < IMMEDIATE_BLOCK_COUNT ? sections : deferredSections;
      return blockSections && <Block key={block} sections={blockSections} />;
    });
  }

  return (
    <TabScreen
      title={t('common.tabs.Dashboard')}
      hasBusinessSwitcher
      onAddBusiness={() => navigation.navigate('BusinessEditor', {})}
      action={{
        icon: 'view-dashboard-edit-outline',
        label: t('dashboard.editor.title'),
        onPress: () => navigation.navigate('DashboardEditor'),
      }}
    >
      <ScrollBody>
        {/* Allows leaving a period whose total overflows. */}
        {query.error && periodStepper}
        <QueryContent query={query}>{renderBlocks}</QueryContent>
      </ScrollBody>
    </TabScreen>
  );
}
