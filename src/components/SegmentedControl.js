import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, MIN_TARGET_SIZE, RADII, SPACING } from '../constants/theme';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Touchable from './Touchable';

export default function SegmentedControl({
  values,
  selectedValue,
  getLabel,
  onSelect,
  isFloating = false,
  style,
}) {
  const { colors } = useTheme();
  const backgroundColor = isFloating ? colors.surface : colors.border;
  return (
    <View
      role="tablist"
      style={[
        styles.track,
        { backgroundColor, borderColor: colors.border },
        isFloating && FLOATING_SHADOW,
        style,
      ]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const selectedStyle = isSelected && { backgroundColor: colors.primary };
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[layout.centered, styles.segment, selectedStyle]}>
              <AppText
                variant="control"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {getLabel(value)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: 1, borderRadius: RADII.full },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    height: MIN_TARGET_SIZE,
    padding: SPACING.xs,
  },
  segment: { flex: 1, paddingHorizontal: SPACING.xs, borderRadius: RADII.full, overflow: 'hidden' },
});
