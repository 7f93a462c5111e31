import styled from 'styled-components/native';
import { radii, spacing } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { Text } from '../ui/Text';

interface NoDataMessageProps {
  message: string;
}

/** The placeholder for a chart or ranking that has no data. */
export function NoDataMessage({ message }: NoDataMessageProps) {
  return (
    <Container>
      <Text variant="caption" color="textSecondary" align="center">
        {message}
      </Text>
    </Container>
  );
}

const Container = styled.View`
  padding: ${spacing.xxl}px ${spacing.lg}px;
  border-radius: ${radii.control}px;
  background-color: ${getColor('inset')};
`;
