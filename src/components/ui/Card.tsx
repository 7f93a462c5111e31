import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { radii, shadows, spacing, type SpacingName } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  /** Also names the card as an accessibility group. */
  title?: string;
  subtitle?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  subtitle,
  accessory,
  gap = 'lg',
  style,
  children,
}: CardProps) {
  return (
    <Container
      gap={gap}
      role={title ? 'group' : undefined}
      aria-label={title}
      style={[shadows.card, style]}
    >
      {title !== undefined && (
        <Row>
          <Column gap="none" isFlexible>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </Column>
          {accessory}
        </Row>
      )}
      {children}
    </Container>
  );
}

const Container = styled(Column)`
  padding: ${spacing.lg}px;
  border-radius: ${radii.card}px;
  background-color: ${getColor('card')};
`;
