import { type PropsWithChildren, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useSheetStack } from './sheetContexts';
import { useBackButton } from './useBackButton';

interface SheetOverlayProps extends PropsWithChildren {
  isOpen: boolean;
  onBackPress: () => void;
}

/** A sheet's layer in the stack of sheets. A change of the stack does not re-render `children`. */
export function SheetOverlay({
  isOpen,
  onBackPress,
  children,
}: SheetOverlayProps) {
  const id = useId();
  const { topSheetId, registerSheet } = useSheetStack();
  const isTopSheet = topSheetId === id;
  useBackButton(isTopSheet, onBackPress);

  useEffect(() => {
    if (isOpen) {
      return registerSheet(id);
    }
  }, [id, isOpen, registerSheet]);

  return (
    <Overlay
      $isOpen={isOpen}
      aria-hidden={!isTopSheet}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Overlay>
  );
}

const Overlay = styled.View<{ $isOpen: boolean }>`
  pointer-events: ${({ $isOpen }) => ($isOpen ? 'auto' : 'none')};
`;
