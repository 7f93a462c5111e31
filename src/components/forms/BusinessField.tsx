import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useScope } from '../../state/scope';
import { toBusinessOption } from './recordOptions';
import { SelectField, type SelectFieldProps } from './SelectField';

type BusinessFieldProps<Values extends FieldValues> = Pick<
  SelectFieldProps<Values>,
  'control' | 'name' | 'onSelect'
>;

/** For a new record. Renders nothing unless several businesses are in view. */
export function BusinessField<Values extends FieldValues>(
  props: BusinessFieldProps<Values>,
) {
  const { t } = useTranslation();
  const { businesses } = useScope();
  return (
    businesses.length > 1 && (
      <SelectField
        label={t('common.business')}
        options={businesses.map(toBusinessOption)}
        {...props}
      />
    )
  );
}
