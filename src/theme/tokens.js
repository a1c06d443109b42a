const LIGHT_COLORS = {
  isDark: false,
  danger: '#a53626',
  onAccent: '#fffaf3',
  knob: '#ffffff',
  barBorder: 'rgba(255, 255, 255, 0.7)',
  scrim: 'rgba(20, 14, 10, 0.55)',
  // Any more, and black or white artwork would make the text over it unreadable.
  backdropOpacity: 0.2,
};

/** Appends an alpha channel to a six-digit hex color. */
export function withOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}

function createPalette(colors) {
  return {
    ...colors,
    textSecondary: withOpacity(colors.textPrimary, 0.7),
    border: withOpacity(colors.textPrimary, 0.1),
    track: withOpacity(colors.textPrimary, 0.14),
    inactiveControl: withOpacity(colors.textPrimary, 0.3),
    bar: withOpacity(colors.surface, 0.98),
  };
}

export const palettes = {
  light: createPalette({
    ...LIGHT_COLORS,
    background: '#e9dfd1',
    surface: '#f4ece0',
    textPrimary: '#2a221c',
    accent: '#944f26',
    accentSurface: '#e0ccba',
  }),
  dark: createPalette({
    isDark: true,
    background: '#1a1612',
    surface: '#231e18',
    textPrimary: '#f0e8dc',
    accent: '#e09971',
    accentSurface: '#3e2e23',
    danger: '#f08a76',
    onAccent: '#1a1612',
    knob: '#ffffff',
    barBorder: 'rgba(255, 255, 255, 0.14)',
    scrim: 'rgba(0, 0, 0, 0.62)',
    backdropOpacity: 0.34,
  }),
  rose: createPalette({
    ...LIGHT_COLORS,
    background: '#f3e8e4',
    surface: '#fbf3ef',
    textPrimary: '#2a1f23',
    accent: '#9a475c',
    accentSurface: '#e7d0d0',
  }),
};

/** Backgrounds of missing artwork, and the color of the title on them. */
export const placeholderArtwork = {
  backgrounds: [
    '#27454f',
    '#8f3a24',
    '#3f5a34',
    '#3b3563',
    '#7a3548',
    '#1d5878',
    '#6b4a1c',
  ],
  text: '#fbf3e6',
};

// Android selects the weight by font file, so no style sets `fontWeight`.
export const fonts = {
  regular: 'HankenGrotesk-Regular',
  medium: 'HankenGrotesk-Medium',
  semibold: 'HankenGrotesk-SemiBold',
  bold: 'HankenGrotesk-Bold',
};

const createTextStyle = (weight, fontSize, lineHeight, tracking = 0) => ({
  fontFamily: fonts[weight],
  fontSize,
  lineHeight,
  letterSpacing: fontSize * tracking,
});

export const typography = {
  pageTitle: createTextStyle('regular', 34, 40, -0.03),
  headline: createTextStyle('regular', 28, 32, -0.03),
  playerTitle: createTextStyle('semibold', 26, 31, -0.015),
  barTitle: createTextStyle('semibold', 24, 30, -0.02),
  section: createTextStyle('semibold', 22, 28, -0.005),
  cardTitle: createTextStyle('semibold', 17, 22),
  rowTitle: createTextStyle('medium', 15, 20),
  paragraph: createTextStyle('regular', 15, 23),
  body: createTextStyle('regular', 14, 20),
  caption: createTextStyle('regular', 13.5, 18),
  label: createTextStyle('medium', 13.5, 18),
  time: {
    ...createTextStyle('regular', 12, 16),
    fontVariant: ['tabular-nums'],
  },
  overline: {
    ...createTextStyle('medium', 11, 15, 0.08),
    textTransform: 'uppercase',
  },
};

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  screen: 22,
  barInset: 14,
};

export const radii = {
  artwork: 8,
  largeArtwork: 12,
  input: 12,
  card: 14,
  sheet: 22,
  capsule: 999,
};

export const sizes = {
  touchTarget: 44,
  topBar: 54,
  tabBar: 56,
  miniPlayer: 56,
  rowArtwork: 52,
  maxContentWidth: 720,
};

// Box shadows, unlike Android's elevation, do not show through translucent fills.
export const shadows = {
  bar: '0 6px 20px rgba(30, 18, 8, 0.12)',
  raised: '0 12px 28px rgba(30, 18, 8, 0.22)',
};

/** The bars have a fixed height, so their text stops scaling here. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const motion = {
  pressScale: 0.94,
  pressDurationMs: 120,
  sheetSpring: { stiffness: 260, damping: 30, mass: 1 },
};
