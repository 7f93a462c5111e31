import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/scales';

export interface LineToolbarProps {
  index: number;
  lineCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function LineToolbar({
  index,
  lineCount,
  onMove,
  onRemove,
}: LineToolbarProps) {
  const { t } = useTranslation();
  return (
    <Container gap="none">
      <Column isFlexible>
        <Text variant="bodyStrong" color="positive">
          {t('invoices.lines.numbered', { number: index + 1 })}
        </Text>
      </Column>
      <IconButton
        icon="arrow-up"
        label={t('invoices.lines.moveUp')}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('invoices.lines.moveDown')}
        isDisabled={index === lineCount - 1}
        onPress={() => onMove(index + 1)}
      />
      <IconButton
        icon="trash-can-outline"
        color="negative"
        label={t('invoices.lines.remove')}
        onPress={onRemove}
      />
    </Container>
  );
}

// The buttons' touch targets overlap the gaps around the row.
const Container = styled(Row)`
  margin: -${spacing.sm}px 0;
`;
