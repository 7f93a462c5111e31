/** A color with a meaning. A sign or a word always goes with it. */
export type Tone = 'neutral' | 'positive' | 'negative' | 'warning' | 'info';

interface ToneColors {
  /** Text and filled buttons. At least 4.5:1 against `page` and `card`. */
  text: string;
  /** Charts, bars and edges. */
  vivid: string;
  soft: string;
  /** Text on `soft`. */
  onSoft: string;
}

const lightColors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#C3C8D0',
  text: '#111827',
  textSecondary: '#4B5563',
  /** Below 4.5:1 on `inset`; use `textSecondary` there. */
  textMuted: '#6B7280',
  /** Text on a tone's `text` color. */
  onFill: '#FFFFFF',
  headerStart: '#14532D',
  headerEnd: '#15803D',
  onHeader: '#FFFFFF',
  scrim: '#000000',
};

export type ColorName = keyof typeof lightColors;

export interface Palette {
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
}

function createTone(text: string, vivid: string, soft: string, onSoft = text) {
  return { text, vivid, soft, onSoft };
}

export const lightPalette: Palette = {
  colors: lightColors,
  tones: {
    neutral: createTone('#4B5563', '#9CA3AF', '#ECEEF1'),
    positive: createTone('#15803D', '#22C55E', '#DCFCE7', '#166534'),
    negative: createTone('#DC2626', '#EF4444', '#FEE2E2', '#B91C1C'),
    warning: createTone('#B45309', '#F59E0B', '#FEF3C7', '#92400E'),
    info: createTone('#1D4ED8', '#3B82F6', '#DBEAFE'),
  },
};

export const darkPalette: Palette = {
  colors: {
    ...lightColors,
    page: '#000000',
    card: '#1F1F23',
    inset: '#2D2D30',
    border: '#3A3A3D',
    inputBorder: '#55555B',
    text: '#F9FAFB',
    textSecondary: '#C4C7CE',
    textMuted: '#9CA3AF',
    onFill: '#04170B',
    headerStart: '#052E16',
    headerEnd: '#166534',
  },
  tones: {
    neutral: createTone('#C4C7CE', '#6B7280', '#333337'),
    positive: createTone('#22C55E', '#22C55E', '#16351F', '#4ADE80'),
    negative: createTone('#F87171', '#EF4444', '#421D1F', '#FCA5A5'),
    warning: createTone('#F59E0B', '#F59E0B', '#3F2E12', '#FBBF24'),
    info: createTone('#60A5FA', '#3B82F6', '#1B2C4B', '#93C5FD'),
  },
};
