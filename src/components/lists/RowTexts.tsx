import type { PropsWithChildren, ReactNode } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/scales';
import { Row } from '../layout/Row';
import { Text } from '../ui/Text';

// Below this width for the title, a long value moves to its own line.
const MIN_TITLE_WIDTH = 96;

interface RowTextsProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Shown under the subtitle. */
  badges?: ReactNode;
}

/** The titles of a row. The children are its values, at the end of the row. */
export function RowTexts({ title, subtitle, badges, children }: RowTextsProps) {
  return (
    <Container>
      <Titles>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        {badges && (
          <Row gap="xs" canWrap>
            {badges}
          </Row>
        )}
      </Titles>
      <Values>{children}</Values>
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  column-gap: ${spacing.sm}px;
`;

const Titles = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${MIN_TITLE_WIDTH}px;
  gap: ${spacing.xs / 2}px;
`;

const Values = styled.View`
  max-width: 100%;
  align-items: flex-end;
  gap: ${spacing.xs / 2}px;
`;
