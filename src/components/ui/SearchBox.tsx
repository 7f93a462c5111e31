import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../domain/validation';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color="textMuted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
