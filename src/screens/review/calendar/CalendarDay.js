import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { MIN_TARGET_SIZE } from '../../../constants/theme';
import { useLocale } from '../../../hooks/useLocale';
import { useTheme } from '../../../providers/ThemeProvider';
import { layout } from '../../../styles/layout';

/** `date` and `marking` come from react-native-calendars. */
export default function CalendarDay({ date, marking, todayKey, onSelect }) {
  const { t, formatPeriod } = useLocale();
  const { colors } = useTheme();
  const dayKey = date.dateString;
  const { visitCount = 0, isSelected = false } = marking ?? {};
  const dotColor = isSelected ? colors.onPrimary : colors.visited;

  return (
    <Touchable
      aria-label={`${formatPeriod(dayKey, 'longDay')}, ${t('units.visits', { count: visitCount })}`}
      aria-selected={isSelected}
      disabled={dayKey > todayKey}
      onPress={() => onSelect(dayKey)}
      style={[layout.centered, styles.target]}
    >
      <View
        style={[
          layout.centered,
          styles.day,
          dayKey === todayKey && { backgroundColor: colors.surfaceMuted },
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </AppText>
        {visitCount > 0 && (
          <View testID="visit-dot" style={[styles.dot, { backgroundColor: dotColor }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: '100%', height: MIN_TARGET_SIZE },
  day: { width: 38, height: 38, borderRadius: 19, overflow: 'hidden' },
  dot: { position: 'absolute', bottom: 4, width: 5, height: 5, borderRadius: 3 },
});
