import { useTranslation } from 'react-i18next';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Column isFlexible>
        <Text variant="figure" role="heading" numberOfLines={3}>
          {title}
        </Text>
      </Column>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
