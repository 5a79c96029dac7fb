import { type Colors, darkColors, lightColors } from './colors';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combine(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

function listTextPairs(colors: Colors) {
  const tones = [
    ...Object.values(colors.severity),
    ...Object.values(colors.topic),
  ];
  const neutrals = [colors.background, colors.surface, colors.surfaceMuted];
  const containers = [
    colors.primaryContainer,
    colors.dangerContainer,
    ...tones.map(tone => tone.container),
  ];
  return [
    ...combine(
      [colors.text, colors.textMuted, colors.primary],
      [...neutrals, ...containers],
    ),
    ...combine([colors.danger], [...neutrals, colors.dangerContainer]),
    ...tones.flatMap(tone =>
      combine([tone.foreground], [tone.container, colors.surface]),
    ),
    ...combine(
      [colors.onHero, colors.onHeroMuted, colors.accent],
      [colors.hero],
    ),
    [colors.onPrimary, colors.primary],
    [colors.onAccent, colors.accent],
    [colors.onDangerFill, colors.dangerFill],
  ];
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  test.each(listTextPairs(colors))(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
