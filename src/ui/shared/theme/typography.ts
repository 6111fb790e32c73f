import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  'Inter-Medium': require('@assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('@assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('@assets/fonts/Inter-Bold.ttf'),
  'BarlowCondensed-Bold': require('@assets/fonts/BarlowCondensed-Bold.ttf'),
};

type TextVariantSpec = { fontSize: number; lineHeight: number; maxScale: number; style: TextStyle };

function defineText(
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
  maxScale: number,
  extraStyle?: TextStyle,
): TextVariantSpec {
  return { fontSize, lineHeight, maxScale, style: { fontFamily, ...extraStyle } };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };
const UPPERCASE: TextStyle = { letterSpacing: 0.7, textTransform: 'uppercase' };

/** The limit on the system's text size inside tables, diagrams and other fixed columns. */
export const DENSE_TEXT_MAX_SCALE = 1.2;

/** The limit for text that shares a narrow row: banners, badges and names beside figures. */
export const ROW_TEXT_MAX_SCALE = 1.5;

/** Reading text follows the system's text size up to 200%. Large and tabular text grows less. */
export const TEXT_VARIANTS = {
  giant: defineText('BarlowCondensed-Bold', 96, 104, 1, TABULAR),
  display: defineText('BarlowCondensed-Bold', 48, 54, 1.1),
  headline: defineText('BarlowCondensed-Bold', 38, 42, 1.2),
  title: defineText('BarlowCondensed-Bold', 28, 32, 1.3),
  number: defineText('BarlowCondensed-Bold', 24, 28, 1.3),
  numberSmall: defineText('BarlowCondensed-Bold', 20, 24, 1.2),
  button: defineText('Inter-Bold', 16, 22, 2),
  body: defineText('Inter-Medium', 15, 21, 2),
  strong: defineText('Inter-SemiBold', 15, 20, 2),
  label: defineText('Inter-SemiBold', 14, 18, 2),
  caption: defineText('Inter-Medium', 13, 18, 2),
  captionStrong: defineText('Inter-SemiBold', 13, 18, 2),
  overline: defineText('Inter-SemiBold', 12, 16, 2, UPPERCASE),
  badge: defineText('Inter-Bold', 12, 16, ROW_TEXT_MAX_SCALE),
  cell: defineText('Inter-Medium', 13, 18, DENSE_TEXT_MAX_SCALE, TABULAR),
  cellStrong: defineText('Inter-SemiBold', 13, 18, DENSE_TEXT_MAX_SCALE),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Without a line height, which misplaces the text of a TextInput on iOS. */
export const INPUT_TEXT_STYLE = { fontFamily: 'Inter-Medium', fontSize: 16 };
