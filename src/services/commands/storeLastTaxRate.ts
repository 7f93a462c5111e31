import type { DecimalText } from '../../domain/money/decimal';
import {
  addTaxRate,
  type TaxSubject,
} from '../../domain/transactions/taxRateHistory';
import type { CommandContext } from './defineCommand';

export async function storeLastTaxRate(
  { settings }: CommandContext,
  subject: TaxSubject,
  itemIds: string[],
  taxPct: DecimalText | null,
) {
  if (taxPct !== null) {
    await settings.updateSettings(history =>
      addTaxRate(history, subject, itemIds, taxPct),
    );
  }
}
