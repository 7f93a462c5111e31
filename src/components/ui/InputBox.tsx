import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ReactNode,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import styled, { css, useTheme } from 'styled-components/native';
import { radii, sizes, spacing } from '../../theme/scales';
import { getColor, resolveColor, type ThemeColor } from '../../theme/theme';
import { type TextVariant, typography } from '../../theme/typography';
import { SheetStateContext } from '../modals/sheetContexts';

interface InputBoxProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function InputBox({
  ref,
  autoFocus = false,
  variant = 'body',
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const theme = useTheme();
  const sheetState = useContext(SheetStateContext);
  const isInSheet = sheetState !== null;
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'positive' : 'inputBorder';
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  // Focusing a field that is still off screen scrolls the sheet out of position.
  useEffect(() => {
    if (
      autoFocus &&
      sheetState === 'open' &&
      !TextInput.State.currentlyFocusedInput()
    ) {
      inputRef.current?.focus();
    }
  }, [autoFocus, sheetState]);

  return (
    <Frame $border={isInvalid ? 'negative' : validBorder}>
      {leading && <Leading>{leading}</Leading>}
      <Input
        // Only the sheet's own input lifts the sheet above the keyboard.
        as={isInSheet ? BottomSheetTextInput : undefined}
        ref={inputRef}
        autoFocus={autoFocus && !isInSheet}
        $variant={variant}
        maxFontSizeMultiplier={typography[variant].maxScale}
        placeholderTextColor={theme.colors.textMuted}
        keyboardAppearance={theme.isDark ? 'dark' : 'light'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Frame>
  );
}

export const inputFrameStyles = css<{ $border: ThemeColor }>`
  min-height: ${sizes.control}px;
  flex-direction: row;
  align-items: center;
  border-width: 1px;
  border-color: ${({ theme, $border }) => resolveColor(theme, $border)};
  border-radius: ${radii.control}px;
  background-color: ${getColor('card')};
`;

const Frame = styled.View<{ $border: ThemeColor }>`
  ${inputFrameStyles}
`;

const Leading = styled.View`
  margin: 0 -${spacing.xs}px 0 ${spacing.md}px;
`;

const Input = styled.TextInput<{ $variant: TextVariant }>`
  flex: 1;
  align-self: stretch;
  min-width: 0;
  padding: ${spacing.md}px;
  outline-style: solid;
  outline-width: 0;
  color: ${getColor('text')};
  font-family: ${({ $variant }) => typography[$variant].font};
  font-size: ${({ $variant }) => typography[$variant].size}px;
`;
