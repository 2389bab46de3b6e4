import { processColor } from 'react-native';

import { type ColorName, darkColors, lightColors } from './colors';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const WHITE = [1, 1, 1];

/** A foreground, then its background layers from the top down. */
type ColorStack = [ColorName, ...ColorName[]];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): ColorStack[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorStack => [foreground, background]),
  );
}

const surfaces: ColorName[] = ['pageBackground', 'cardBackground', 'insetBackground'];
const tints = Object.keys(lightColors).filter((name) => name.endsWith('Tint')) as ColorName[];

const textStacks: ColorStack[] = [
  ...combineColors(['text', 'textMuted'], [...surfaces, ...tints]),
  ...tints.flatMap((tint) =>
    combineColors([tint.replace('Tint', 'Text') as ColorName], [...surfaces, tint]),
  ),
  ...combineColors(['onFill'], ['primaryFill', 'createFill', 'photoOverlay', 'photoBackdrop']),
  ['text', 'highlightBackground'],
  ['onHeader', 'headerBackground'],
  ['onHeader', 'headerControl', 'headerBackground'],
  ['onInverse', 'inverseBackground'],
  ['onAccent', 'accent'],
];

const graphicStacks: ColorStack[] = [
  ...combineColors(['inputBorder', 'ratingIcon'], ['pageBackground', 'cardBackground']),
  ['accent', 'headerControl', 'headerBackground'],
];

/** Composites `layers` over white, the worst case for light text on a photo. */
function blendLayers(layers: string[]): number[] {
  return layers.reduceRight((backdrop, color) => {
    const argb = Number(processColor(color));
    const [alpha, ...channels] = [24, 16, 8, 0].map((shift) => ((argb >>> shift) & 255) / 255);
    return channels.map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha));
  }, WHITE);
}

function computeLuminance(layers: string[]): number {
  const [red, green, blue] = blendLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(layers: string[]): number {
  const ratio = (computeLuminance(layers) + 0.05) / (computeLuminance(layers.slice(1)) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('computeContrast gives %s on white a ratio of %d', (color, expected) => {
  expect(computeContrast([color, '#FFFFFF'])).toBeCloseTo(expected);
});

test('every color token but the decorative ones is in a checked stack', () => {
  const checkedNames: string[] = [...textStacks, ...graphicStacks].flat();

  const uncheckedNames = Object.keys(lightColors).filter((name) => !checkedNames.includes(name));

  expect(uncheckedNames).toEqual(['border', 'scrim']);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  function findStacksBelow(stacks: ColorStack[], minContrast: number) {
    return stacks.filter(
      (stack) => computeContrast(stack.map((name) => colors[name])) < minContrast,
    );
  }

  test('gives text a contrast of at least 4.5', () => {
    expect(findStacksBelow(textStacks, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('gives field borders and icons a contrast of at least 3', () => {
    expect(findStacksBelow(graphicStacks, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });
});
