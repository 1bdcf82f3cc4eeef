import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { useLocale } from '../hooks/useLocale';
import { layout } from '../styles/layout';
import AchievementBadge from './AchievementBadge';
import AppText from './AppText';
import Card from './Card';
import ProgressBar from './ProgressBar';

export default function AchievementTile({ achievement }) {
  const { t, formatAchievement, formatNumber } = useLocale();
  const { isEarned, count, targetCount } = achievement;
  const title = formatAchievement(achievement);
  const status = isEarned
    ? t('achievements.earned')
    : `${formatNumber(count)}/${formatNumber(targetCount)}`;

  return (
    <Card accessible aria-label={`${title}, ${status}`} style={styles.tile}>
      <AchievementBadge achievement={achievement} />
      <AppText
        variant="secondaryStrong"
        maxFontSizeMultiplier={1.15}
        style={[layout.centeredText, styles.title]}
      >
        {title}
      </AppText>
      <AppText variant="caption" color={isEarned ? 'visited' : 'textSecondary'}>
        {status}
      </AppText>
      {!isEarned && <ProgressBar fraction={count / targetCount} color="chart" height={4} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  title: { flexGrow: 1, marginTop: 6 },
});
