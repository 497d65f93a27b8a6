import {darkColors, lightColors, mapColors, type ColorRole} from './palette';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TEXT_ROLES_BY_BACKGROUND: [ColorRole, ColorRole[]][] = [
  ['header', ['onHeader', 'counter']],
  ['background', ['text', 'textMuted', 'primary']],
  [
    'surface',
    ['text', 'textMuted', 'primary', 'action', 'success', 'warning', 'danger'],
  ],
  ['tint', ['text', 'textMuted', 'primary']],
  ['primary', ['onPrimary']],
  ['action', ['onAction', 'accentOnAction']],
  ['danger', ['onDanger']],
  ['successBackground', ['text', 'success']],
  ['warningBackground', ['text', 'warning']],
  ['dangerBackground', ['text', 'danger']],
];

const PAIRS = TEXT_ROLES_BY_BACKGROUND.flatMap(([background, textRoles]) =>
  textRoles.map(text => [text, background] as const),
);

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

function getContrast(firstColor: string, secondColor: string): number {
  const ratio =
    (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test('the outline of an input has enough contrast', () => {
    expect(
      getContrast(colors.inputBorder, colors.surface),
    ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });

  test.each(PAIRS)('%s on %s has enough contrast', (text, background) => {
    expect(
      getContrast(colors[text], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(['background', 'control'] as const)(
  'map labels on %s have enough contrast',
  background => {
    expect(
      getContrast(mapColors.label, mapColors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
