import { Fragment } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyButton } from '../../../components/forms/CurrencyButton';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Card } from '../../../components/ui/Card';
import { Divider } from '../../../components/ui/Divider';
import type { Business } from '../../../domain/business';
import { AddLineButtons } from './AddLineButtons';
import { ClosedLineRow } from './ClosedLineRow';
import type { EditorMode, InvoiceValues } from './invoiceValues';
import { LineFields } from './LineFields';
import { LiveShortageNotices } from './LiveShortageNotices';
import { TotalRateField } from './TotalRateField';
import { useLineList } from './useLineList';

interface LinesCardProps {
  business: Business;
  mode: EditorMode;
}

function canChangeCurrency(mode: EditorMode): boolean {
  return (
    mode.name === 'draft' ||
    (mode.name === 'correction' && mode.details.settlements.length === 0)
  );
}

export function LinesCard({ business, mode }: LinesCardProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<InvoiceValues>();
  const [kind, currency] = useWatch({ control, name: ['kind', 'currency'] });
  const list = useLineList();
  const { baseCurrency } = business;
  const isCredit = mode.name === 'credit';

  return (
    <Card
      title={t('invoices.lines.title')}
      gap="md"
      accessory={
        canChangeCurrency(mode) && (
          <CurrencyButton baseCurrency={baseCurrency} />
        )
      }
    >
      {currency !== baseCurrency && (
        <TotalRateField currency={currency} baseCurrency={baseCurrency} />
      )}
      {list.fields.map((field, index) => (
        <Fragment key={field.id}>
          {index > 0 && <Divider />}
          {index === list.openIndex ? (
            <LineFields
              index={index}
              lineCount={list.fields.length}
              currency={currency}
              onMove={targetIndex => list.moveLine(index, targetIndex)}
              onRemove={() => list.removeLine(index)}
            />
          ) : (
            <ClosedLineRow
              control={control}
              index={index}
              currency={currency}
              isInvalid={Boolean(list.errors?.[index])}
              onOpen={list.openLine}
            />
          )}
        </Fragment>
      ))}
      {kind === 'invoice' && !isCredit && (
        <LiveShortageNotices
          takenLines={mode.name === 'correction' ? mode.details.lines : []}
        />
      )}
      <FieldFrame error={list.errors?.message}>
        <AddLineButtons
          business={business}
          canAddItem={!isCredit}
          onAdd={list.addLine}
        />
      </FieldFrame>
    </Card>
  );
}
