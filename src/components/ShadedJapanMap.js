import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { getPrefectureProgress, getProgressLevel } from '../domain/progress/progress';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../providers/ThemeProvider';
import { layout } from '../styles/layout';
import AppText from './AppText';
import JapanProgressMap from './JapanProgressMap';

/** Fills each prefecture with the colour of its progress level, and explains the colours. */
export default function ShadedJapanMap({ progress, selectedCode, onSelect }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { reachedPrefectureCount, completedPrefectureCount } = progress;
  const getFillColor = (code) =>
    colors.progressLevels[getProgressLevel(getPrefectureProgress(progress, code))];

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.mapSummary', { reachedPrefectureCount, completedPrefectureCount })}
    >
      <JapanProgressMap
        getFillColor={getFillColor}
        strokeColor={colors.surface}
        insetLineColor={colors.borderStrong}
        selectedCode={selectedCode}
        selectedStrokeColor={colors.textPrimary}
        onSelect={onSelect}
      />
      <View style={styles.legend}>
        {colors.progressLevels.map((backgroundColor, level) => (
          <View key={level} style={layout.row}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t(`progress.levels.${level}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    flexDirection: 'column-reverse',
    gap: 2,
    pointerEvents: 'none',
  },
  swatch: { width: 12, height: 12, borderRadius: 4 },
});
