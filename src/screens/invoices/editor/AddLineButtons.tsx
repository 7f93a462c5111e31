import { useTranslation } from 'react-i18next';
import { ItemPickerSheet } from '../../../components/modals/ItemPickerSheet';
import { useDisclosure } from '../../../components/modals/useDisclosure';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import type { Business } from '../../../domain/business';
import type { LineInput } from '../../../domain/invoices/invoiceInput';
import { useHasItems } from '../../../state/lookups';
import { BLANK_LINE } from './invoiceValues';
import { useItemLineFactory } from './useItemLineFactory';

interface AddLineButtonsProps {
  business: Business;
  canAddItem: boolean;
  onAdd: (line: LineInput) => void;
}

export function AddLineButtons({
  business,
  canAddItem,
  onAdd,
}: AddLineButtonsProps) {
  const { t } = useTranslation();
  const hasItems = useHasItems(business.id);
  const createItemLine = useItemLineFactory(business.baseCurrency);
  const picker = useDisclosure();
  return (
    <>
      <ButtonRow>
        <Button
          variant="soft"
          icon="plus"
          label={t('invoices.lines.add')}
          onPress={() => onAdd(BLANK_LINE)}
        />
        {canAddItem && hasItems && (
          <Button
            variant="soft"
            icon="package-variant-closed"
            label={t('invoices.lines.addItem')}
            onPress={picker.open}
          />
        )}
      </ButtonRow>
      <ItemPickerSheet
        businessId={business.id}
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={item => onAdd(createItemLine(item))}
      />
    </>
  );
}
