import type { PropsWithChildren } from 'react';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import { Column } from '../layout/Column';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

/** The title of a tall sheet, which stays above the scrolling content with `children`. */
export function PinnedSheetHeader({
  children,
  ...headerProps
}: PropsWithChildren<SheetHeaderProps>) {
  return (
    <Container gap="sm">
      <SheetHeader {...headerProps} />
      {children}
    </Container>
  );
}

const Container = styled(Column)`
  padding: 0 ${sizes.gutter}px ${spacing.sm}px;
`;
