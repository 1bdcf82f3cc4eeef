import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../constants/theme';

/** The scrolling body of a screen, clear of the screen's edges and the home indicator. */
export default function ScrollContent({ contentStyle, ...scrollViewProps }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
});
