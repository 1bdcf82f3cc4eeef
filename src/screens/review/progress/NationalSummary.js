import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import SummaryCard from '../../../components/SummaryCard';
import { RADII, SPACING } from '../../../constants/theme';
import { useLocale } from '../../../hooks/useLocale';
import { useTheme } from '../../../providers/ThemeProvider';
import { layout } from '../../../styles/layout';

function Figure({ label, value }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.figure, { backgroundColor: colors.summaryInset }]}
    >
      <AppText variant="figure" color="onSummarySurface">
        {value}
      </AppText>
      <AppText variant="caption" color="onSummarySecondary">
        {label}
      </AppText>
    </View>
  );
}

export default function NationalSummary({ progress }) {
  const { t, formatNumber } = useLocale();
  const { national, prefectures, reachedPrefectureCount, completedPrefectureCount } = progress;
  return (
    <SummaryCard national={national}>
      <View style={layout.stretchedRow}>
        <Figure label={t('store.visitCount')} value={formatNumber(national.visitCount)} />
        <Figure
          label={t('progress.prefectures')}
          value={`${reachedPrefectureCount}/${prefectures.length}`}
        />
        <Figure label={t('progress.completed')} value={formatNumber(completedPrefectureCount)} />
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.photo,
  },
});
