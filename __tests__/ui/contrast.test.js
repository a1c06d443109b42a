import {
  palettes,
  placeholderArtwork,
  withOpacity,
} from '../../src/theme/tokens';

const MIN_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;
const EXTREME_ARTWORK_COLORS = ['#000000', '#ffffff'];

const PAIRS = [
  ...['background', 'surface', 'bar'].flatMap(background =>
    ['textPrimary', 'textSecondary', 'accent', 'danger'].map(text => [
      text,
      background,
    ]),
  ),
  ['textPrimary', 'accentSurface'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['background', 'textPrimary'],
];

function parseColor(hexColor) {
  const [red, green, blue, alpha = 1] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Returns the channels of `hexColor` drawn over the `backdrop` channels. */
function blendColor(hexColor, backdrop) {
  const { channels, alpha } = parseColor(hexColor);
  return channels.map(
    (value, index) => value * alpha + backdrop[index] * (1 - alpha),
  );
}

// Relative luminance and contrast ratio, as WCAG 2 defines them.
function getLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundColor, pageColor) {
  const background = blendColor(
    backgroundColor,
    parseColor(pageColor).channels,
  );
  const luminances = [blendColor(textColor, background), background].map(
    getLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s theme', (_, colors) => {
  test.each(PAIRS)('has readable %s on %s', (text, background) => {
    expect(
      getContrast(colors[text], colors[background], colors.background),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('has visible accent icons on accentSurface', () => {
    expect(
      getContrast(colors.accent, colors.accentSurface, colors.background),
    ).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
  });

  // A backdrop fades downward, and only primary text lies in its upper half.
  describe.each(EXTREME_ARTWORK_COLORS)('over %s artwork', artworkColor => {
    test.each([
      ['textPrimary', 'top', 1],
      ['textSecondary', 'middle', 0.5],
    ])(
      'has readable %s at the %s of a backdrop',
      (text, _location, fraction) => {
        const backdrop = withOpacity(
          artworkColor,
          colors.backdropOpacity * fraction,
        );
        expect(
          getContrast(colors[text], backdrop, colors.background),
        ).toBeGreaterThanOrEqual(MIN_CONTRAST);
      },
    );
  });
});

test.each(placeholderArtwork.backgrounds)(
  'a title on missing artwork is readable on %s',
  background => {
    expect(
      getContrast(placeholderArtwork.text, background, background),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);
