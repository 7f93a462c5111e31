import styled from 'styled-components/native';
import { radii, shadows, sizes } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps) {
  return (
    <Container aria-label={label} onPress={onPress} style={shadows.raised}>
      <Icon name="plus" size={28} color="onFill" />
    </Container>
  );
}

const Container = styled(Touchable)`
  position: absolute;
  right: ${sizes.gutter}px;
  bottom: ${sizes.gutter}px;
  width: ${sizes.floatingButton}px;
  height: ${sizes.floatingButton}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${getColor('positive')};
`;
