const SHARED_COLORS = {
  summarySurface: '#2a1a12',
  summaryBorder: '#4a3022',
  summaryInset: 'rgba(255, 244, 234, 0.09)',
  summaryTrack: 'rgba(255, 244, 234, 0.16)',
  summaryHighlight: 'rgba(209, 139, 74, 0.2)',
  onSummarySurface: '#fff4ea',
  onSummarySecondary: '#dcc3ad',
  onSummaryAccent: '#e8b273',
  onSummaryPositive: '#62b986',
  chart: '#d18b4a',
  medal: '#e0b654',
  stampSurface: '#fffaf5',
  stampBackdrop: '#f0e4d5',
  photoBackground: '#000000',
  photoOverlay: 'rgba(23, 16, 12, 0.74)',
  onPhoto: '#ffffff',
  switchThumb: '#ffffff',
  userPosition: '#2f6fde',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f6efe7',
  surface: '#fffaf5',
  surfaceMuted: '#f3e7d9',
  surfaceSelected: '#eddcc8',
  border: '#eadbce',
  borderStrong: '#cdb298',
  textPrimary: '#24160f',
  textSecondary: '#6f5a4b',
  accent: '#8f5e3b',
  primary: '#2f1d14',
  onPrimary: '#fff9f1',
  chartMuted: '#e0b88f',
  visited: '#277049',
  visitedSurface: '#e1efe3',
  unvisited: '#858585',
  rating: '#b07d1a',
  medalSurface: '#2a1a12',
  danger: '#a44f45',
  dangerSurface: '#faeae5',
  scrim: 'rgba(23, 16, 12, 0.62)',
  mapWater: '#dbe7e6',
  mapLand: '#f8f1e6',
  mapBorder: '#dcc8b2',
  markerOutline: '#ffffff',
  progressLevels: ['#eadbce', '#c3d1b6', '#93b697', '#5f9771', '#277049'],
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#17100c',
  surface: '#241913',
  surfaceMuted: '#33241b',
  surfaceSelected: '#3d2c21',
  border: '#3d2c21',
  borderStrong: '#6b5140',
  textPrimary: '#f8eee3',
  textSecondary: '#c4ae9b',
  accent: '#d9a06b',
  primary: '#f0dcc8',
  onPrimary: '#24160f',
  chartMuted: '#7d5634',
  visited: '#62b986',
  visitedSurface: '#1c3025',
  unvisited: '#9a9a9a',
  rating: '#e0b654',
  medalSurface: '#543b16',
  danger: '#e58b80',
  dangerSurface: '#3b1f1b',
  scrim: 'rgba(0, 0, 0, 0.76)',
  mapWater: '#121a1c',
  mapLand: '#372a21',
  mapBorder: '#574233',
  markerOutline: '#17100c',
  progressLevels: ['#3d2c21', '#414e38', '#46704f', '#52946a', '#7bd6a0'],
};

/** The names of the theme colours of each tone of a tag, a notice or an icon. */
export const TONE_COLORS = {
  positive: { background: 'visitedSurface', foreground: 'visited' },
  negative: { background: 'dangerSurface', foreground: 'danger' },
  neutral: { background: 'surfaceMuted', foreground: 'accent' },
};

/** Stamp colours by region id. They are always drawn on `stampSurface`. */
export const REGION_COLORS = {
  hokkaido: '#35618f',
  tohoku: '#2f7378',
  kanto: '#3f4f94',
  chubu: '#b0472f',
  kansai: '#74508f',
  chugoku: '#9a5a1c',
  shikoku: '#5d6f23',
  kyushu: '#a8436b',
};

export const CONFETTI_COLORS = ['#62b986', '#d18b4a', '#e0b654', '#fff4ea'];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const SCREEN_MARGIN = SPACING.lg;
export const RADII = { photo: 12, card: 16, largeCard: 20, sheet: 26, full: 999 };
export const MIN_TARGET_SIZE = 44;

/** Separates a control from the map or the photo behind it. Cards in a list have no shadow. */
export const FLOATING_SHADOW = { boxShadow: '0 3px 12px rgba(36, 22, 15, 0.18)' };

export const SERIF_FONT_FAMILY = 'PlayfairDisplay_700Bold';
