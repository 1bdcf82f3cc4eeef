import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EmptyCard from '../../../components/EmptyCard';
import ProgressBar from '../../../components/ProgressBar';
import SectionHeading from '../../../components/SectionHeading';
import Touchable from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';
import { useLocale } from '../../../hooks/useLocale';
import { layout } from '../../../styles/layout';

function RankingRow({ rank, name, visitCount, maxVisitCount, onPress }) {
  const { t } = useLocale();
  const visitsLabel = t('units.visits', { count: visitCount });
  return (
    <Touchable
      aria-label={`${rank}. ${name}, ${visitsLabel}`}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <AppText variant="figure" color="accent" style={styles.rank}>
        {rank}
      </AppText>
      <View style={styles.details}>
        <View style={layout.row}>
          <AppText variant="control" style={layout.fill}>
            {name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {visitsLabel}
          </AppText>
        </View>
        <ProgressBar fraction={visitCount / maxVisitCount} color="chart" height={6} />
      </View>
    </Touchable>
  );
}

export default function RankingCard({ title, rows, emptyText }) {
  return (
    <>
      <SectionHeading title={title} />
      {rows.length === 0 ? (
        <EmptyCard text={emptyText} />
      ) : (
        <Card style={styles.card}>
          {rows.map((row, index) => (
            <RankingRow key={index} rank={index + 1} maxVisitCount={rows[0].visitCount} {...row} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm, paddingLeft: 10 },
  row: { paddingVertical: SPACING.sm },
  rank: { minWidth: 24, textAlign: 'center' },
  details: { flex: 1, gap: 5 },
});
