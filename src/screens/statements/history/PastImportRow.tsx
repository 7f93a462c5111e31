import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../components/lists/CardRow';
import { useBusinessLabel } from '../../../components/lists/useBusinessLabel';
import { Sheet } from '../../../components/modals/Sheet';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import type { StatementImport } from '../../../domain/statementImport';
import { useFormatters } from '../../../state/services';
import { UndoImportForm } from './UndoImportForm';

const ACCOUNT_ICONS = {
  bank: 'bank-outline',
  card: 'credit-card-outline',
  processor: 'cart-outline',
} as const;

interface PastImportRowProps {
  statementImport: StatementImport;
}

export function PastImportRow({ statementImport }: PastImportRowProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { fileName, firstDate, lastDate, addedCount, matchedCount } =
    statementImport;
  const businessLabel = useBusinessLabel(statementImport.businessId);
  const undoSheet = useDisclosure();
  return (
    <>
      <CardRow
        icon={ACCOUNT_ICONS[statementImport.accountKind]}
        iconColor="info"
        title={fileName}
        subtitle={formatDateRange({ from: firstDate, to: lastDate })}
        badges={
          <>
            {addedCount > 0 && (
              <Badge
                tone="positive"
                label={t('statements.history.added', { count: addedCount })}
              />
            )}
            {matchedCount > 0 && (
              <Badge
                tone="info"
                label={t('statements.history.matched', { count: matchedCount })}
              />
            )}
            {businessLabel !== null && <Badge label={businessLabel} />}
          </>
        }
        actions={
          <Button
            variant="plain"
            tone="negative"
            label={t('common.undo')}
            onPress={undoSheet.open}
          />
        }
      />
      <Sheet
        title={t('statements.undo.title')}
        isOpen={undoSheet.isOpen}
        onClose={undoSheet.close}
      >
        <UndoImportForm
          statementImport={statementImport}
          onDone={undoSheet.close}
        />
      </Sheet>
    </>
  );
}
