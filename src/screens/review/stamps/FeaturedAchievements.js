import { useNavigation } from '@react-navigation/native';
import AchievementTile from '../../../components/AchievementTile';
import GridRow from '../../../components/GridRow';
import QueryFailure from '../../../components/QueryFailure';
import SectionHeading from '../../../components/SectionHeading';
import Skeleton from '../../../components/Skeleton';
import TextButton from '../../../components/TextButton';
import { selectFeaturedAchievements } from '../../../domain/progress/achievements';
import { useAchievements } from '../../../hooks/useAchievements';
import { useLocale } from '../../../hooks/useLocale';

const FEATURED_COUNT = 3;

export default function FeaturedAchievements() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { achievements, hasFailed, retryQuery } = useAchievements();

  return (
    <>
      <SectionHeading title={t('achievements.title')}>
        <TextButton
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('Achievements')}
        />
      </SectionHeading>
      {hasFailed && <QueryFailure onRetry={retryQuery} />}
      {!hasFailed && !achievements && <Skeleton height={126} />}
      {achievements && (
        <GridRow
          items={selectFeaturedAchievements(achievements, FEATURED_COUNT)}
          columnCount={FEATURED_COUNT}
          renderItem={(achievement) => <AchievementTile achievement={achievement} />}
        />
      )}
    </>
  );
}
