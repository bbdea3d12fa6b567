import { colors, tones } from './colors';

function calculateLuminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(darkColor: string, lightColor: string) {
  return (calculateLuminance(lightColor) + 0.05) / (calculateLuminance(darkColor) + 0.05);
}

it.each(Object.entries(tones))('gives %s text a contrast of 4.5:1 on its tint', (_name, { text, tint }) => {
  expect(calculateContrast(text, tint)).toBeGreaterThanOrEqual(4.5);
});

it('gives secondary text a contrast of 4.5:1 on the screen', () => {
  expect(calculateContrast(colors.secondary, colors.screen)).toBeGreaterThanOrEqual(4.5);
});
