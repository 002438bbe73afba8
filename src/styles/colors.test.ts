import {darkColors, getTint, headerGradient, lightColors} from './colors';

const MIN_CONTRAST = 4.5;
const TEXT_COLOR_NAMES = [
  'text',
  'textSecondary',
  'textTertiary',
  'primary',
  'dream',
  'vision',
  'word',
  'scripture',
  'needsPrayer',
  'inProgress',
  'fulfilled',
  'error',
];

function parseChannels(color) {
  return color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
}

function blendChannels(translucentColor, backgroundColor) {
  const channels = parseChannels(translucentColor);
  return parseChannels(backgroundColor).map(
    (value, index) => channels[index] * channels[3] + value * (1 - channels[3]),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(color, backgroundChannels) {
  const luminances = [getLuminance(parseChannels(color)), getLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_themeName, colors) => {
  test.each(TEXT_COLOR_NAMES)('%s is readable on every surface and on its own tint', (name) => {
    const backgrounds = [
      ...[colors.background, colors.card, colors.inset].map(parseChannels),
      ...[colors.background, colors.card].map((surface) =>
        blendChannels(getTint(colors[name]), surface),
      ),
    ];
    expect(
      Math.min(...backgrounds.map((channels) => getContrast(colors[name], channels))),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each([
    [colors.onPrimary, colors.primary],
    [colors.onPrimary, colors.error],
    [colors.onAccent, colors.accent],
    [colors.onHeaderSecondary, headerGradient[2]],
  ])('%s is readable on %s', (color, background) => {
    expect(getContrast(color, parseChannels(background))).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
