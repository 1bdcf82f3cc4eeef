import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import QueryFailure from '../../../components/QueryFailure';
import SectionHeading from '../../../components/SectionHeading';
import Skeleton from '../../../components/Skeleton';
import { SPACING } from '../../../constants/theme';
import { countVisitsByMonth } from '../../../database/statisticsRepository';
import { listLastTwelveMonths } from '../../../domain/time/japanTime';
import { useLocale } from '../../../hooks/useLocale';
import { useToday } from '../../../hooks/useToday';
import { useVisitQuery } from '../../../hooks/useVisitQuery';
import { useTheme } from '../../../providers/ThemeProvider';

const CARD_HEIGHT = 172;
const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 6;

function Bar({ monthKey, visitCount, maxVisitCount, isCurrent }) {
  const { formatPeriod, language } = useLocale();
  const { colors } = useTheme();
  const height = Math.max((visitCount / maxVisitCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
  const barColor = isCurrent ? colors.accent : colors.chartMuted;
  const monthName = formatPeriod(monthKey, 'monthName');

  return (
    <View style={styles.column}>
      <AppText
        variant="caption"
        color="textSecondary"
        allowFontScaling={false}
        style={styles.count}
      >
        {visitCount}
      </AppText>
      <Svg width="80%" height={height}>
        <Rect
          width="100%"
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={visitCount > 0 ? barColor : colors.border}
        />
      </Svg>
      <AppText
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
      >
        {language === 'ja' ? parseInt(monthName, 10) : monthName[0]}
      </AppText>
    </View>
  );
}

function BarChart({ months }) {
  const { t, formatPeriod } = useLocale();
  const maxVisitCount = Math.max(1, ...months.map(({ visitCount }) => visitCount));
  const summary = months
    .map(({ monthKey, visitCount }) => `${formatPeriod(monthKey, 'month')}: ${visitCount}`)
    .join(', ');

  return (
    <Card
      accessible
      role="img"
      aria-label={`${t('review.visitsPerMonth')}. ${summary}`}
      style={styles.chart}
    >
      {months.map((month, index) => (
        <Bar
          key={month.monthKey}
          {...month}
          maxVisitCount={maxVisitCount}
          isCurrent={index === months.length - 1}
        />
      ))}
    </Card>
  );
}

export default function MonthlyChart() {
  const { t } = useLocale();
  const { monthKey } = useToday();
  const {
    data: months,
    hasFailed,
    retryQuery,
  } = useVisitQuery(
    useCallback(
      (connection) => countVisitsByMonth(connection, listLastTwelveMonths(monthKey)),
      [monthKey]
    )
  );

  return (
    <>
      <SectionHeading title={t('review.visitsPerMonth')} note={t('review.lastTwelveMonths')} />
      {hasFailed && <QueryFailure onRetry={retryQuery} />}
      {!hasFailed && !months && <Skeleton height={CARD_HEIGHT} />}
      {months && <BarChart months={months} />}
    </>
  );
}

const styles = StyleSheet.create({
  chart: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: SPACING.md,
  },
  column: { flex: 1, alignItems: 'center', gap: 3 },
  count: { fontSize: 11 },
});
