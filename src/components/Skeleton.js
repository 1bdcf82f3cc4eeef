import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../providers/ThemeProvider';

/** Placeholder blocks with the size of the cards that are loading. */
export default function Skeleton({ height, count = 1 }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  return (
    <View accessible aria-busy aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.block, { height, backgroundColor: colors.surfaceMuted }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  block: { borderRadius: RADII.card },
});
