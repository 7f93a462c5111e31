import styled from 'styled-components/native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacing } from '../../../theme/scales';

interface CardLinkProps {
  label: string;
  onPress: () => void;
}

/** A link in a card's title row that opens the related screen. */
export function CardLink({ label, onPress }: CardLinkProps) {
  return (
    <Container onPress={onPress}>
      <Text variant="label" color="positive">
        {label}
      </Text>
      <Icon name="chevron-right" size={20} color="positive" />
    </Container>
  );
}

// The negative margins keep the touch target from making the title row taller.
const Container = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  margin: -${spacing.md}px -${spacing.xs}px -${spacing.md}px 0;
`;
