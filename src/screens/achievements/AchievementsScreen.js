import { StyleSheet } from 'react-native';
import AchievementTile from '../../components/AchievementTile';
import GridRow from '../../components/GridRow';
import QueryFailure from '../../components/QueryFailure';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionLabel from '../../components/SectionLabel';
import Skeleton from '../../components/Skeleton';
import VirtualList from '../../components/VirtualList';
import { SPACING } from '../../constants/theme';
import { groupBy } from '../../domain/collections/groupBy';
import { splitIntoRows } from '../../domain/collections/splitIntoRows';
import { isEarned } from '../../domain/progress/achievements';
import { useAchievements } from '../../hooks/useAchievements';
import { useLocale } from '../../hooks/useLocale';

const COLUMN_COUNT = 3;

/** The first row of each group also carries the group's heading. */
function buildRows(achievements) {
  return [...groupBy(achievements, ({ group }) => group)].flatMap(([group, members]) => {
    const heading = { group, note: `${members.filter(isEarned).length}/${members.length}` };
    return splitIntoRows(members, COLUMN_COUNT).map((items, index) => ({
      items,
      heading: index === 0 ? heading : null,
    }));
  });
}

export default function AchievementsScreen() {
  const { t } = useLocale();
  const { achievements, hasFailed, retryQuery } = useAchievements();

  function renderRow({ item: { items, heading } }) {
    return (
      <>
        {heading && (
          <SectionLabel title={t(`achievements.groups.${heading.group}`)} note={heading.note} />
        )}
        <GridRow
          items={items}
          columnCount={COLUMN_COUNT}
          renderItem={(achievement) => <AchievementTile achievement={achievement} />}
          style={styles.row}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('achievements.title')} />
      <VirtualList
        data={buildRows(achievements ?? [])}
        keyExtractor={(row) => row.items[0].id}
        renderItem={renderRow}
        ListEmptyComponent={
          hasFailed ? <QueryFailure onRetry={retryQuery} /> : <Skeleton height={126} count={4} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
});
