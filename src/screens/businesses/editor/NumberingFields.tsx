import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import {
  formatDocumentNumber,
  type InvoiceKind,
  NUMBERING_FIELDS,
} from '../../../domain/invoices/invoice';
import type { BusinessValues } from './businessValues';

interface NumberingFieldsProps {
  kind: InvoiceKind;
}

/** The prefix and counter of one kind of document, with the number that they give. */
export function NumberingFields({ kind }: NumberingFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<BusinessValues>();
  const names = NUMBERING_FIELDS[kind];
  const [prefix, counter] = useWatch({
    control,
    name: [names.prefix, names.counter],
  });

  return (
    <>
      <TextField
        control={control}
        name={names.prefix}
        kind="code"
        label={t(`businesses.numbering.${kind}.prefix`)}
      />
      <NumberField
        control={control}
        name={names.counter}
        label={t(`businesses.numbering.${kind}.counter`)}
        hint={
          counter
            ? t(`businesses.numbering.${kind}.preview`, {
                number: formatDocumentNumber(prefix, counter),
              })
            : undefined
        }
      />
    </>
  );
}
