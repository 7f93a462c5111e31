import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import { getColor } from '../../theme/theme';
import { Column } from './Column';

interface PageProps extends PropsWithChildren {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen. It needs no navigator. */
export function Page({ footer, children }: PageProps) {
  const insets = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window, so both platforms pad.
    // The offset lets the keyboard cover the bottom inset.
    <Container behavior="padding" keyboardVerticalOffset={-insets.bottom}>
      <Column gap="none" isFlexible>
        {children}
      </Column>
      <BottomEdge $hasFooter={Boolean(footer)} $inset={insets.bottom}>
        {footer && <Footer gap="sm">{footer}</Footer>}
      </BottomEdge>
    </Container>
  );
}

const Container = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${getColor('page')};
`;

const BottomEdge = styled.View<{ $hasFooter: boolean; $inset: number }>`
  padding-bottom: ${({ $inset }) => $inset}px;
  background-color: ${({ $hasFooter }) => getColor($hasFooter ? 'card' : 'page')};
`;

const Footer = styled(Column)`
  padding: ${spacing.md}px ${sizes.gutter}px;
  border-top-width: 1px;
  border-color: ${getColor('border')};
`;
