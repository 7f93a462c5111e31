export const LOGO_VIEW_BOX = '0 0 96 96';

const LEAF =
  'M90 6C91 20 90 34 87 46C81 70 66 84 46 84C38 84 30.5 81.5 24.5 77L12 89.5A3.9 3.9 0 0 1 6.5 84L19 71.5C14.5 65.5 12 58 12 50C12 30 26 15 50 9C62 6 76 5 90 6Z';

// The bars wind against the leaf, so they are holes under either fill rule.
const BARS = [
  'M30.5 54v8a4.5 4.5 0 0 0 9 0v-8a4.5 4.5 0 0 0-9 0Z',
  'M45.5 43v19a4.5 4.5 0 0 0 9 0v-19a4.5 4.5 0 0 0-9 0Z',
  'M60.5 30v32a4.5 4.5 0 0 0 9 0v-32a4.5 4.5 0 0 0-9 0Z',
];

/** The Sumleaf mark, a leaf with three rising bars, as one filled path. */
export const LOGO_PATH = [LEAF, ...BARS].join('');
