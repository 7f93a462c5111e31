import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { getColor } from '../../theme/theme';
import { Column } from './Column';
import { PinnedFooter } from './PinnedFooter';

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
      <PinnedFooter>{footer}</PinnedFooter>
    </Container>
  );
}

const Container = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${getColor('page')};
`;
