import { StyleSheet, View } from 'react-native';
import { getVisitedFraction, isComplete } from '../domain/progress/progress';
import { useLocale } from '../hooks/useLocale';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Icon from './Icon';
import ProgressBar from './ProgressBar';

/** The name, visited/open figures and bar of an area. `children` follow the name. */
export default function AreaProgress({ name, area, style, children }) {
  const { formatNumber } = useLocale();
  return (
    <View style={[styles.container, style]}>
      <View style={layout.row}>
        <View style={[layout.wrappedRow, layout.fill]}>
          <AppText variant="bodyStrong">{name}</AppText>
          {children}
        </View>
        {isComplete(area) && <Icon name="ribbon" size={18} color="rating" />}
        <AppText color="textSecondary">
          <AppText variant="figure">{formatNumber(area.visitedCount)}</AppText>
          <AppText color="textSecondary" style={styles.total}>
            /{formatNumber(area.openCount)}
          </AppText>
        </AppText>
      </View>
      <ProgressBar fraction={getVisitedFraction(area)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  total: { fontSize: 13 },
});
