import type { TextStyle } from 'react-native';

/**
 * Each name is both the asset's file name (Android) and its PostScript name (iOS). Setting
 * `fontWeight` as well would make Android look for a file that does not exist.
 */
export const FONT_FAMILIES = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  title: { fontFamily: FONT_FAMILIES.medium, fontSize: 17, lineHeight: 22 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
  reading: { fontFamily: FONT_FAMILIES.medium, fontSize: 30, lineHeight: 36 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text follows the phone's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

/** The limit in the header, status bar and tab bar, which must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
