import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...(['text', 'mutedText', 'accent', 'warning', 'danger'] as const).flatMap(
    foreground =>
      (['page', 'card', 'field'] as const).map(
        background => [foreground, background] as const,
      ),
  ),
  ['onPrimary', 'primary'],
  ['accent', 'accentTint'],
  ['mutedText', 'accentTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
] as const;

describe.each([DARK_COLORS, LIGHT_COLORS])('$scheme theme', colors => {
  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
