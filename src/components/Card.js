import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, RADII, SPACING } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import Touchable from './Touchable';

/** A bordered surface. With `onPress` it is a button. */
export default function Card({ isPadded = true, isFloating = false, style, ...containerProps }) {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isPadded ? styles.padded : styles.clipped,
        isFloating && FLOATING_SHADOW,
        style,
      ]}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
  padded: { padding: SPACING.lg },
  clipped: { overflow: 'hidden' },
});
