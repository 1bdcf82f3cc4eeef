import { Pressable, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';

export function getRowEdges(index, rowCount) {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a bordered group. Each row draws its own part of the border, so it can be recycled. */
export default function ListRow({ isFirst = true, isLast = true, onPress, style, ...viewProps }) {
  const { colors } = useTheme();
  const getStyle = ({ pressed }) => [
    layout.row,
    styles.row,
    { backgroundColor: pressed ? colors.surfaceMuted : colors.surface, borderColor: colors.border },
    isFirst && styles.first,
    isLast && styles.last,
    style,
  ];
  if (!onPress) return <View style={getStyle({ pressed: false })} {...viewProps} />;
  return <Pressable role="button" onPress={onPress} style={getStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
