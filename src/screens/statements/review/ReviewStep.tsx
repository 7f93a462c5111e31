import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Column';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Toolbar } from '../../../components/layout/Toolbar';
import { CardList } from '../../../components/lists/CardList';
import { joinDetails } from '../../../components/lists/joinDetails';
import { Sheet } from '../../../components/modals/Sheet';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import type { IconAction } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import type { StatementImport } from '../../../domain/statementImport';
import { revisePlan } from '../../../services/statements/planning/revisePlan';
import {
  isPlannedRow,
  listSections,
  SECTION_NAMES,
  type SectionName,
} from '../../../services/statements/planning/summarizePlan';
import type { PlannedRow } from '../../../services/statements/planning/types';
import { useBusiness, useBusinesses } from '../../../state/scope';
import { ImportButton } from './ImportButton';
import { ImportTotalsCard } from './ImportTotalsCard';
import { PlannedRowCard } from './PlannedRowCard';
import { ReviewNotices, type ReviewProps } from './ReviewNotices';
import { RowForm } from './RowForm';
import { SkippedRowCard } from './SkippedRowCard';

interface ReviewStepProps extends ReviewProps {
  action: IconAction;
  onImported: (statementImport: StatementImport) => void;
}

export function ReviewStep({
  action,
  onImported,
  ...reviewProps
}: ReviewStepProps) {
  const { t } = useTranslation();
  const { draft, plan, onPlanChange } = reviewProps;
  const business = useBusiness(draft.businessId);
  const hasSeveralBusinesses = useBusinesses().length > 1;

  const sections = useMemo(() => listSections(plan), [plan]);
  const [selectedSection, setSelectedSection] = useState<SectionName>('all');
  const sectionName =
    sections[selectedSection].length > 0 ? selectedSection : 'all';
  const sectionOptions = SECTION_NAMES.filter(
    name => sections[name].length > 0,
  ).map(name => ({
    value: name,
    label: t(`statements.review.sections.${name}`, {
      count: sections[name].length,
    }),
  }));

  const [selectedRow, setSelectedRow] = useState<PlannedRow | null>(null);
  const { isOpen, open: openSheet, close: closeSheet } = useDisclosure();
  const handleRowPress = useCallback(
    (row: PlannedRow) => {
      setSelectedRow(row);
      openSheet();
    },
    [openSheet],
  );

  return (
    <StackScreen
      title={t('statements.review.title')}
      subtitle={joinDetails([
        hasSeveralBusinesses && business.name,
        draft.fileName,
      ])}
      action={action}
      footer={
        <ImportButton
          plan={plan}
          rowCount={sections.new.length + sections.matched.length}
          onImported={onImported}
        />
      }
    >
      <Toolbar>
        <ChipGroup
          isScrollable
          label={t('statements.review.show')}
          options={sectionOptions}
          value={sectionName}
          onChange={setSelectedSection}
        />
      </Toolbar>
      <CardList
        data={sections[sectionName]}
        scrollResetKey={sectionName}
        getItemType={item => (isPlannedRow(item) ? 'planned' : 'skipped')}
        renderItem={({ item }) =>
          isPlannedRow(item) ? (
            <PlannedRowCard row={item} onPress={handleRowPress} />
          ) : (
            <SkippedRowCard row={item} />
          )
        }
        ListHeaderComponent={
          <Column>
            <ImportTotalsCard
              items={sections[sectionName]}
              range={plan.range}
            />
            {sectionName === 'all' && (
              <ReviewNotices
                {...reviewProps}
                possibleMatchCount={sections.possibleMatch.length}
                onShowSection={setSelectedSection}
              />
            )}
            {plan.rows.length > 0 && (
              <Text variant="caption" color="textSecondary">
                {t(`statements.review.descriptions.${sectionName}`)}
              </Text>
            )}
          </Column>
        }
      />
      <Sheet
        title={t('statements.row.title')}
        isOpen={isOpen}
        onClose={closeSheet}
      >
        {selectedRow && (
          <RowForm
            plan={plan}
            row={selectedRow}
            onSubmit={revision => {
              onPlanChange(revisePlan(plan, selectedRow, revision));
              closeSheet();
            }}
          />
        )}
      </Sheet>
    </StackScreen>
  );
}
