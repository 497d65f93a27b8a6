import {StyleSheet, type TextStyle} from 'react-native';

const medium: TextStyle = {fontFamily: 'Barlow-Medium'};
const semiBold: TextStyle = {fontFamily: 'Barlow-SemiBold'};
const display: TextStyle = {fontFamily: 'BarlowSemiCondensed-Bold'};
const tabular: TextStyle = {fontVariant: ['tabular-nums']};

// iOS centres text in its line only if lineHeight is at least 1.2 × fontSize.
export const typography = StyleSheet.create({
  counter: {
    ...display,
    ...tabular,
    fontSize: 148,
    lineHeight: 178,
    marginVertical: -15,
  },
  counterCompact: {
    ...display,
    ...tabular,
    fontSize: 96,
    lineHeight: 116,
    marginVertical: -10,
  },
  figureLarge: {...display, ...tabular, fontSize: 52, lineHeight: 63},
  figure: {...display, ...tabular, fontSize: 26, lineHeight: 32},
  figureSmall: {...display, ...tabular, fontSize: 20, lineHeight: 24},
  title: {...display, fontSize: 28, lineHeight: 34},
  titleSmall: {...display, fontSize: 19, lineHeight: 23},
  dialogTitle: {...display, fontSize: 24, lineHeight: 29},
  plate: {...display, fontSize: 15, lineHeight: 20, letterSpacing: 0.4},
  heading: {...semiBold, fontSize: 18, lineHeight: 23},
  bodyStrong: {...semiBold, fontSize: 17, lineHeight: 21},
  body: {...medium, fontSize: 17, lineHeight: 23},
  label: {...semiBold, fontSize: 15, lineHeight: 20},
  caption: {...medium, fontSize: 15, lineHeight: 20},
  time: {...medium, ...tabular, fontSize: 15, lineHeight: 20},
  small: {...semiBold, fontSize: 13, lineHeight: 16},
});

export type TextVariant = keyof typeof typography;

/** Text that is already large, or labels a fixed graphic, scales less. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  counter: 1,
  counterCompact: 1,
  figureLarge: 1.2,
  figure: 1.2,
  figureSmall: 1.2,
  title: 1.2,
  titleSmall: 1.2,
  dialogTitle: 1.2,
  small: 1.2,
};
