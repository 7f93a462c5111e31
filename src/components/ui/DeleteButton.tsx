import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface DeleteButtonProps {
  label?: string;
  onPress: () => void;
}

export function DeleteButton({ label, onPress }: DeleteButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant="soft"
      tone="negative"
      icon="trash-can-outline"
      label={label ?? t('common.delete')}
      onPress={onPress}
    />
  );
}
