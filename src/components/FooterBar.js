import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';

/** Holds a screen's main action below its scrolling content. */
export default function FooterBar({ children }) {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <View style={[styles.bar, { borderTopColor: colors.border, paddingBottom }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
