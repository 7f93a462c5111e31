import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProjects } from '../../state/lookups';
import type { FieldProps } from './fieldProps';
import { toNamedOption } from './recordOptions';
import { SelectField } from './SelectField';

interface ProjectFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  businessId: string;
}

/** Renders nothing until the business has a project. */
export function ProjectField<Values extends FieldValues>({
  control,
  name,
  businessId,
}: ProjectFieldProps<Values>) {
  const { t } = useTranslation();
  const { data: projects = [] } = useProjects([businessId]);
  const selectedId = useWatch({ control, name });
  const options = projects
    .filter(
      project => project.status !== 'archived' || project.id === selectedId,
    )
    .map(toNamedOption);
  return (
    options.length > 0 && (
      <SelectField
        control={control}
        name={name}
        label={t('common.project')}
        options={options}
        isClearable
      />
    )
  );
}
