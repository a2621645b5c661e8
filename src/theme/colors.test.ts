import { avatarColors, palettes } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const bodyTextTokens = ['text', 'textSecondary', 'accentText', 'success', 'warning', 'error'];

const textTokensByBackground = {
  background: bodyTextTokens,
  surface: bodyTextTokens,
  surfaceVariant: bodyTextTokens,
  header: ['onHeader', 'onHeaderSecondary', 'accent'],
  headerField: ['onHeader', 'onHeaderSecondary', 'accent'],
  primary: ['onPrimary'],
  error: ['onPrimary'],
  accent: ['onAccent'],
  seatOccupied: ['onHeader'],
  successContainer: ['success', 'text', 'textSecondary'],
  warningContainer: ['warning', 'text', 'textSecondary'],
  errorContainer: ['error', 'text', 'textSecondary'],
};

const tokenPairs = Object.entries(textTokensByBackground).flatMap(([background, textTokens]) =>
  textTokens.map((textToken) => [textToken, background]),
);

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_colorScheme, colors) => {
  test.each(tokenPairs)('%s on %s reaches 4.5:1', (textToken, backgroundToken) => {
    const ratio = calculateContrastRatio(colors[textToken], colors[backgroundToken]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(avatarColors)('initials on the avatar colour %s reach 4.5:1', (avatarColor) => {
    const ratio = calculateContrastRatio(colors.onHeader, avatarColor);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
