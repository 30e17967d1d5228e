import { darkColors, lightColors, type Colors, type Tone } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BORDER_CONTRAST = 3;
const TONES: Tone[] = ['primary', 'success', 'warning', 'error', 'accent', 'neutral'];

type ColorPair = [foreground: string, background: string];

/** The relative luminance of '#RRGGBB', as defined by WCAG 2. */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(pair: ColorPair): number {
  const luminances = pair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds: string[], backgrounds: string[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

function listTextPairs(colors: Colors): ColorPair[] {
  const tones = TONES.map((tone) => colors[tone]);
  const surfaces = [colors.background, colors.card, colors.inset];
  const bodyTexts = [colors.text, colors.textSecondary];
  return [
    ...combineColors(bodyTexts, [...surfaces, colors.muted, ...tones.map(({ tint }) => tint)]),
    ...tones.flatMap(({ text, tint }) => combineColors([text], [...surfaces, tint])),
    ...combineColors(
      [colors.onPrimary],
      [
        colors.header,
        colors.headerControl,
        ...colors.headerGradient,
        ...tones.map(({ solid }) => solid),
      ],
    ),
    [colors.primaryOnWhite, colors.onPrimary],
  ];
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_name, colors) => {
  it('give every text a contrast of 4.5 or more on its backgrounds', () => {
    const failures = listTextPairs(colors).filter((pair) => getContrast(pair) < MIN_TEXT_CONTRAST);

    expect(failures).toEqual([]);
  });

  it('give the input border a contrast of 3 or more on the input background', () => {
    const contrast = getContrast([colors.inputBorder, colors.card]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_BORDER_CONTRAST);
  });
});
