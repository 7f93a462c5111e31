import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { IconCircle } from '../../components/ui/IconCircle';
import { TileGroup } from '../../components/ui/TileGroup';
import { CATEGORY_ICON_NAMES } from '../../domain/category';
import type { CategoryValues } from './categoryValues';

interface IconFieldProps {
  control: Control<CategoryValues>;
}

export function IconField({ control }: IconFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'icon' });
  const color = useWatch({ control, name: 'color' });

  return (
    <FieldFrame label={t('categories.icon')}>
      <TileGroup
        label={t('categories.icon')}
        options={CATEGORY_ICON_NAMES.map(value => ({
          value,
          label: t(`categories.icons.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
        renderTile={(icon, isSelected) => (
          <IconCircle icon={icon} color={isSelected ? color : 'neutral'} />
        )}
      />
    </FieldFrame>
  );
}
