import { THEMES } from './themes';

const SURFACES = ['background', 'surface', 'digitKey', 'operatorKey'];
const TEXT_COLORS = ['text', 'secondaryText', 'mutedText', 'accentText', 'danger', 'warning'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ['onAccent', 'accent'],
  ['onAccent', 'accentEnd'],
  ['onDanger', 'dangerFill'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['dark', 4.5],
  ['light', 4.5],
  ['sepia', 4.5],
  ['contrast', 7],
])('every text colour of the %s theme reaches %d:1', (themeName, minRatio) => {
  const { colors } = THEMES[themeName];
  const failingPairs = COLOR_PAIRS.filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < minRatio,
  );
  expect(failingPairs).toEqual([]);
});
