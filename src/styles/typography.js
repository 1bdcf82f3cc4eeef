import { StyleSheet } from 'react-native';
import { SERIF_FONT_FAMILY } from '../constants/theme';

export const SERIF_VARIANTS = ['display', 'title', 'heading', 'figure'];

export const typography = StyleSheet.create({
  display: { fontSize: 44, lineHeight: 54 },
  title: { fontSize: 26, lineHeight: 34 },
  heading: { fontSize: 19, lineHeight: 27 },
  figure: { fontSize: 17, lineHeight: 23 },
  storeName: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  control: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 19 },
  secondaryStrong: { fontSize: 13, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 17 },
  captionStrong: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
  label: {
    fontSize: 12,
    lineHeight: 17,
    fontWeight: '700',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  // The default zero of Playfair Display looks like the letter o.
  serif: { fontFamily: SERIF_FONT_FAMILY, fontVariant: ['lining-nums'] },
  systemBold: { fontWeight: '700' },
});
