import { darkTheme, lightTheme, type ColorName, type Theme } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted', 'highlight'];
const COURTS: ColorName[] = ['hero', 'court', 'courtAlternate'];

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', [...SURFACES, 'surfaceRaised', 'primaryTint']],
  ['textMuted', [...SURFACES, 'track', 'premiumFill']],
  ['textSecondary', [...SURFACES, 'premiumFill']],
  ['primary', [...SURFACES, 'primaryTint']],
  ['success', [...SURFACES, 'successFill']],
  ['warning', [...SURFACES, 'warningFill']],
  ['danger', [...SURFACES, 'dangerFill']],
  ['premiumText', [...SURFACES, 'premiumFill']],
  ['onPrimary', ['primary']],
  ['onPrimaryTint', ['primaryTint']],
  ['onDanger', ['danger']],
  ['onPremium', ['premium']],
  ['onInverseSurface', ['inverseSurface']],
  ['onCourt', COURTS],
  ['onCourtSecondary', COURTS],
  ['onCourtAccent', ['court', 'courtAlternate']],
  ['onCourtButton', ['courtButton']],
];

function listColorPairs({ colors, grades, tags, medals, avatars }: Theme) {
  return [
    ...BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, fills]) =>
      fills.map((fill) => ({ text: colors[text], fill: colors[fill] })),
    ),
    ...Object.values(grades).map((fill) => ({ text: colors.white, fill })),
    ...Object.values(tags).map(({ fill }) => ({ text: colors.textSecondary, fill })),
    ...Object.values(medals),
    ...Object.values(avatars),
  ];
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text meets WCAG AA contrast in the %s theme', (_name, theme) => {
  const failingPairs = listColorPairs(theme).filter(
    ({ text, fill }) => getContrastRatio(text, fill) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
