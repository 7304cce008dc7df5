import { ACCENT_HEXES } from '../../domain/settings';
import { getTheme, getTint } from '../palettes';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'textMuted', 'accentText', 'success', 'info', 'warning', 'danger'] as const;

function getChannel(hexColor: string, index: number): number {
  return parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index) || 'ff', 16) / 255;
}

/** Returns the WCAG relative luminance of `hexColor`, composited over `backgroundHex` if it has an alpha channel. */
function calculateLuminance(hexColor: string, backgroundHex = hexColor): number {
  const alpha = getChannel(hexColor, 3);
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = alpha * getChannel(hexColor, index) + (1 - alpha) * getChannel(backgroundHex, index);
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(textHex: string, fillHex: string, backgroundHex?: string): number {
  const luminances = [calculateLuminance(textHex), calculateLuminance(fillHex, backgroundHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const themes = ACCENT_HEXES.flatMap((accentHex) => [getTheme(false, accentHex), getTheme(true, accentHex)]);

describe.each(themes)('accent $accentHex, isDark $isDark', ({ colors }) => {
  test('text on the accent fill has enough contrast', () => {
    expect(calculateContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test('every text color has enough contrast on each background and on its own tint', () => {
    const weakColors = TEXT_COLORS.filter((color) =>
      [colors.background, colors.surface].some((background) =>
        [background, getTint(colors, color)].some(
          (fill) => calculateContrast(colors[color], fill, background) < MIN_CONTRAST,
        ),
      ),
    );

    expect(weakColors).toEqual([]);
  });
});
