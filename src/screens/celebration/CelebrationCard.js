import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AchievementBadge from '../../components/AchievementBadge';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { RADII, SPACING } from '../../constants/theme';
import { useIsSmallScreen } from '../../hooks/useIsSmallScreen';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../providers/ThemeProvider';
import { layout } from '../../styles/layout';
import AnimatedStamp from './AnimatedStamp';
import FirstVisitProgress from './FirstVisitProgress';

const REGULAR_METRICS = { inset: SPACING.xl, stampSize: 176 };
const SMALL_METRICS = { inset: 14, stampSize: 112 };

function isFirstVisit({ statistics }) {
  return statistics.visitCount === 1;
}

export function hasCelebrationCard(celebration) {
  return isFirstVisit(celebration) || celebration.newAchievements.length > 0;
}

function NewAchievement({ achievement }) {
  const { t, formatAchievement } = useLocale();
  const { colors } = useTheme();
  return (
    <View
      accessible
      style={[layout.row, styles.achievement, { backgroundColor: colors.surfaceMuted }]}
    >
      <AchievementBadge achievement={achievement} size={40} />
      <View style={layout.fill}>
        <AppText variant="label" color="accent">
          {t('celebration.newAchievement')}
        </AppText>
        <AppText variant="bodyStrong">{formatAchievement(achievement)}</AppText>
      </View>
    </View>
  );
}

export default function CelebrationCard({ celebration, onDone }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { store, statistics, progress, newAchievements } = celebration;
  const { inset, stampSize } = useIsSmallScreen() ? SMALL_METRICS : REGULAR_METRICS;
  const marginStyle = { marginHorizontal: inset, marginBottom: inset };
  const backdropStyle = {
    backgroundColor: colors.scrim,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="dialog" style={[layout.overlay, styles.backdrop, backdropStyle]}>
      <Card style={[styles.card, marginStyle]}>
        <ScrollView
          style={styles.scroll}
          contentContainerStyle={[styles.content, { paddingHorizontal: inset, paddingTop: inset }]}
        >
          <AnimatedStamp
            store={store}
            firstVisitedAt={statistics.firstVisitedAt}
            size={stampSize}
          />
          <AppText variant="title" role="heading" style={layout.centeredText}>
            {t(isFirstVisit(celebration) ? 'celebration.newStore' : 'celebration.returnVisit')}
          </AppText>
          {isFirstVisit(celebration) && <FirstVisitProgress store={store} progress={progress} />}
          {newAchievements.map((achievement) => (
            <NewAchievement key={achievement.id} achievement={achievement} />
          ))}
        </ScrollView>
        <Button
          label={t('common.done')}
          onPress={onDone}
          style={[styles.doneButton, marginStyle]}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', pointerEvents: 'auto' },
  // The top margin leaves room for the toast.
  card: { flexShrink: 1, marginTop: 60, padding: 0, borderRadius: RADII.sheet },
  scroll: { flexGrow: 0 },
  content: { gap: 14, paddingBottom: SPACING.xs },
  achievement: { gap: SPACING.md, padding: 10, borderRadius: RADII.card },
  doneButton: { marginTop: SPACING.md },
});
