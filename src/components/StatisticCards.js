import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';

/** A row of `statistics`: `{ label, value, color? }`. It wraps when large text needs the room. */
export default function StatisticCards({ statistics, valueVariant = 'figure' }) {
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, color }) => (
        <Card key={label} accessible aria-label={`${label}: ${value}`} style={styles.card}>
          <AppText variant={valueVariant} color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2, paddingVertical: SPACING.md },
});
