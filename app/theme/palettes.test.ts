import { palettes, TONES } from './palettes';

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(at => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string): number {
  const [a, b] = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(a / b, b / a);
}

test('black on white is the greatest contrast', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  test.each(TONES)(
    '%s text is readable on the page, a card and a band',
    tone => {
      for (const ground of [colors.page, colors.card, colors.band]) {
        expect(contrast(colors[tone], ground)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test('labels are readable on their fills', () => {
    expect(contrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(
      4.5,
    );
    expect(
      contrast(colors.onPrimary, colors.dangerFill),
    ).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.accent, colors.capsule)).toBeGreaterThanOrEqual(4.5);
  });

  test('field outlines and chart series stand out from the page and a card', () => {
    for (const mark of [colors.outline, ...colors.series]) {
      expect(contrast(mark, colors.page)).toBeGreaterThanOrEqual(3);
      expect(contrast(mark, colors.card)).toBeGreaterThanOrEqual(3);
    }
  });
});
