import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../constants/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stretchedRow: { flexDirection: 'row', gap: SPACING.sm },
  wrappedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  centeredContent: { justifyContent: 'center' },
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  screenTabs: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.xs },
  tabContent: { paddingTop: SPACING.sm },
  stack: { gap: SPACING.md },
  screenMargin: { paddingHorizontal: SCREEN_MARGIN },
});
