/** The WCAG AA minimum for body text. */
const MIN_TEXT_CONTRAST = 4.5;

// The coefficients in this file are those of the WCAG 2 contrast formula.
function getLinearChannel(hexColor: string, offset: number): number {
  const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** The WCAG relative luminance of `hexColor` (`#RRGGBB`). */
function getLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

export function hasTextContrast(color: string, background: string): boolean {
  const luminances = [getLuminance(color), getLuminance(background)];
  const ratio =
    (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  return ratio >= MIN_TEXT_CONTRAST;
}
