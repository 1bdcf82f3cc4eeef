import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { getVisitedFraction, getVisitedPercentage } from '../domain/progress/progress';
import { useLocale } from '../hooks/useLocale';
import { useTheme } from '../providers/ThemeProvider';
import AppText from './AppText';
import ProgressBar from './ProgressBar';

/** The dark card of national progress. `isCompact` leaves out the title and the percentage. */
export default function SummaryCard({ national, isCompact = false, children }) {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.summarySurface, borderColor: colors.summaryBorder };
  const summary = t('progress.areaSummary', { name: t('progress.national'), ...national });

  return (
    <View style={[styles.card, colorStyle]}>
      {!isCompact && <View style={[styles.circle, { backgroundColor: colors.summaryHighlight }]} />}
      <View accessible aria-label={summary}>
        {!isCompact && (
          <AppText variant="label" color="onSummarySecondary">
            {t('progress.national')}
          </AppText>
        )}
        <View style={styles.figures}>
          <AppText variant={isCompact ? 'title' : 'display'} color="onSummarySurface">
            {formatNumber(national.visitedCount)}
          </AppText>
          <AppText color="onSummarySecondary">
            / {t('units.stores', { count: national.openCount })}
          </AppText>
          {!isCompact && (
            <AppText variant="heading" color="onSummaryAccent" style={styles.percentage}>
              {`${formatNumber(getVisitedPercentage(national))}%`}
            </AppText>
          )}
        </View>
        <ProgressBar
          fraction={getVisitedFraction(national)}
          color="chart"
          trackColor="summaryTrack"
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 14,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.largeCard,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', top: -80, right: -48, width: 188, height: 188, borderRadius: 94 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginBottom: SPACING.sm,
  },
  percentage: { marginLeft: 'auto' },
});
