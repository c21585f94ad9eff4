import { THEMES } from './themes';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast({ text, background }) {
  const luminances = [
    getLuminance(text) + 0.05,
    getLuminance(background) + 0.05,
  ];
  return Math.max(...luminances) / Math.min(...luminances);
}

function listTextPairs({ colors, tones }) {
  const textColors = [
    'text',
    'textSecondary',
    'primary',
    'projectMatch',
    'success',
    'warning',
    'danger',
  ];
  const keyPairs = [
    ...['background', 'surface', 'inset'].flatMap(background =>
      textColors.map(text => [text, background]),
    ),
    ['onPrimary', 'primary'],
    ['textSecondary', 'border'],
    ['onToast', 'toast'],
    ['toastAction', 'toast'],
  ];
  return [
    ...keyPairs.map(([text, background]) => ({
      text: colors[text],
      background: colors[background],
    })),
    ...Object.values(tones),
    ...colors.avatars,
  ];
}

test.each(['light', 'dark'])(
  'all text of the %s theme has contrast 4.5',
  name => {
    expect(
      listTextPairs(THEMES[name]).filter(
        pair => getContrast(pair) < MIN_CONTRAST,
      ),
    ).toEqual([]);
  },
);
