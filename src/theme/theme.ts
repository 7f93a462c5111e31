import {
  type ColorName,
  darkPalette,
  lightPalette,
  type Palette,
  type Tone,
} from './colors';

export interface Theme extends Palette {
  isDark: boolean;
}

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface DefaultTheme extends Theme {}
}

export const lightTheme: Theme = { ...lightPalette, isDark: false };
export const darkTheme: Theme = { ...darkPalette, isDark: true };

/** A tone stands for its text color. A hex value is the owner's own choice. */
export type ThemeColor = ColorName | Tone | (string & {});

export function resolveColor(theme: Theme, color: ThemeColor): string {
  if (color in theme.tones) {
    return theme.tones[color as Tone].text;
  }
  return color in theme.colors ? theme.colors[color as ColorName] : color;
}

/** For styled templates: `background-color: ${getColor('card')};`. */
export function getColor(color: ColorName | Tone) {
  return ({ theme }: { theme: Theme }) => resolveColor(theme, color);
}

export function getAmountTone(amount: number): Tone {
  if (amount === 0) {
    return 'neutral';
  }
  return amount > 0 ? 'positive' : 'negative';
}
