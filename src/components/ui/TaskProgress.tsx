import { useTranslation } from 'react-i18next';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface TaskProgressProps {
  label: string;
  /** The completed fraction, from `useProgressTask`. */
  progress: number;
  onCancel?: () => void;
}

/** Replaces the button that started the task. */
export function TaskProgress({ label, progress, onCancel }: TaskProgressProps) {
  const { t } = useTranslation();
  return (
    <Row gap="lg">
      <Column gap="sm" isFlexible>
        <Text variant="label" aria-live="polite">
          {label}
        </Text>
        <ProgressBar label={label} ratio={progress} />
      </Column>
      {onCancel && (
        <Button
          variant="soft"
          tone="neutral"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </Row>
  );
}
