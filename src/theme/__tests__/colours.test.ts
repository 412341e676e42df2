import { darkColours, lightColours } from '../colours';

// WCAG 2's relative luminance.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TONES = ['primary', 'success', 'warning', 'danger'];
const PAIRS = [
  ...['text', 'muted', ...TONES].flatMap(ink => [
    [ink, 'card'],
    [ink, 'ground'],
  ]),
  ...TONES.flatMap(tone => [
    [tone, `${tone}Wash`],
    ['text', `${tone}Wash`],
  ]),
  ['muted', 'dangerWash'],
  ['onPrimary', 'primary'],
  ['onHeader', 'header'],
];

describe.each(Object.entries({ light: lightColours, dark: darkColours }))(
  '%s theme',
  (_, colours) => {
    test.each(PAIRS)('%s on %s has a contrast of 4.5', (ink, paper) => {
      const [darker, lighter] = [luminance(colours[ink]), luminance(colours[paper])].sort(
        (a, b) => a - b,
      );
      expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
    });
  },
);
