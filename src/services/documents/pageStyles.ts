import { hasTextContrast } from '../../domain/colorContrast';
import { colorSchema } from '../../domain/validation';
import { lightPalette } from '../../theme/colors';

const WHITE = '#FFFFFF';
const BLACK = '#000000';

const { colors, tones } = lightPalette;

// Each class below is available to every document's body.
const PAGE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%;
  color: var(--text);
  font: 9.5pt/1.4 Roboto, -apple-system, 'Helvetica Neue', 'Noto Sans', Arial, sans-serif;
  word-break: break-word;
}
section { margin-top: 16pt; }
h2, th, .label { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
h2 { margin-bottom: 4pt; color: var(--muted); page-break-after: avoid; }
h3 { font-size: 11pt; page-break-after: avoid; }
.muted { color: var(--muted); }
.strong { font-weight: 700; }
.user-text { white-space: pre-wrap; unicode-bidi: plaintext; text-align: left; }
.unbroken { page-break-inside: avoid; }
.columns { display: flex; gap: 24pt; }
.columns > * { flex: 1; min-width: 0; }

header { align-items: flex-start; }
.logo { display: block; max-width: 100%; max-height: 52pt; }
.wordmark { font-size: 16pt; font-weight: 700; line-height: 1.25; }
.heading { text-align: right; }
h1 { color: var(--brand-text); font-size: 24pt; line-height: 1.15; }
.subtitle { margin-top: 2pt; color: var(--muted); font-size: 11pt; }
.stamp {
  display: inline-block; margin-top: 6pt; padding: 2pt 10pt;
  border: 1.5pt solid; border-radius: 4pt;
  font-size: 12pt; font-weight: 700; text-transform: uppercase;
}
.positive { color: ${tones.positive.text}; }
.negative { color: ${tones.negative.text}; }
.neutral { color: ${tones.neutral.text}; }
.party-name { font-size: 11pt; font-weight: 700; }

.summary {
  display: flex; flex-wrap: wrap; align-items: center; gap: 8pt 28pt;
  padding: 10pt 16pt; border-radius: 8pt;
  background: var(--brand); color: var(--on-brand);
}
.summary .value { font-size: 11pt; }
.summary .highlight { margin-left: auto; text-align: right; }
.summary .highlight .value { font-size: 18pt; font-weight: 700; line-height: 1.2; }
.panel { padding: 12pt 16pt; border-radius: 8pt; background: var(--inset); }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 5.5pt 0 5.5pt 16pt; text-align: left; vertical-align: top; }
th:first-child, td:first-child { padding-left: 0; }
th { border-bottom: 1.5pt solid var(--brand-text); color: var(--muted); }
td { border-bottom: 0.5pt solid var(--border); }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.number, .nowrap { white-space: nowrap; }
.wide { width: 100%; }
.total td { border-top: 1pt solid var(--text); border-bottom: 0; font-size: 11pt; font-weight: 700; }

footer {
  margin-top: 16pt; padding-top: 8pt; border-top: 0.5pt solid var(--border);
  color: var(--muted); font-size: 8pt; page-break-before: avoid;
}`;

export function buildPageStyles(brandColor: string): string {
  // HTML escaping does not protect a style sheet, so the color is validated again.
  const brand = colorSchema.parse(brandColor);
  // A color that fails against white always passes against black.
  const isDarkBrand = hasTextContrast(brand, WHITE);
  return `:root {
    --brand: ${brand};
    --on-brand: ${isDarkBrand ? WHITE : BLACK};
    --brand-text: ${isDarkBrand ? brand : colors.text};
    --text: ${colors.text};
    --muted: ${colors.textSecondary};
    --border: ${colors.inputBorder};
    --inset: ${colors.inset};
  }${PAGE_STYLES}`;
}
