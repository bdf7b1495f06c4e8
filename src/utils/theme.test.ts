import { COLORS_BY_SCHEME, TINT_OPACITY } from './theme';

const MINIMUM_CONTRAST = 4.5;

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

/** The contrast ratio of WCAG 2. */
function computeContrast(...channelLists) {
  const [darker, lighter] = channelLists
    .map((channels) =>
      channels.map((value) =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
      ),
    )
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  const colors = COLORS_BY_SCHEME[scheme];

  test.each(['text', 'textMuted', 'bull', 'bear', 'flat', 'accent', 'overlay'])(
    '%s is legible on every surface',
    (colorName) => {
      for (const fill of [colors.background, colors.surface, colors.raised]) {
        expect(
          computeContrast(parseChannels(colors[colorName]), parseChannels(fill)),
        ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
      }
    },
  );

  test.each(['bull', 'flat', 'bear'])('%s is legible on its own tint', (colorName) => {
    const text = parseChannels(colors[colorName]);
    const tint = parseChannels(colors.background).map(
      (value, index) => value + (text[index] - value) * TINT_OPACITY[scheme],
    );
    expect(computeContrast(text, tint)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });
});
