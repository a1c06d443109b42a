const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 834, height: 1194 };
const CAR_DISPLAY = { width: 1024, height: 600 };

// Neighbors share a viewport where possible, because resizing is the slow step.

export const PHONE_VARIANTS = [
  { name: 'light-390', colorScheme: 'light', viewport: PHONE },
  { name: 'dark-390', colorScheme: 'dark', viewport: PHONE },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALL_PHONE },
  { name: 'light-320', colorScheme: 'light', viewport: SMALL_PHONE },
];

export const LARGE_TEXT_VARIANTS = [
  ...PHONE_VARIANTS,
  { name: 'large-text', colorScheme: 'light', viewport: PHONE, fontScale: 2 },
];

export const MAIN_SCREEN_VARIANTS = [
  ...LARGE_TEXT_VARIANTS,
  { name: 'rose-390', colorScheme: 'light', viewport: PHONE, theme: 'rose' },
  { name: 'tablet', colorScheme: 'light', viewport: TABLET },
];

export const CAR_VARIANTS = [
  { name: 'light-1024', colorScheme: 'light', viewport: CAR_DISPLAY },
  { name: 'dark-1024', colorScheme: 'dark', viewport: CAR_DISPLAY },
];
