import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import { useLocale } from '../../hooks/useLocale';

/** Shows "LABEL · 40 m", or only the label when `distanceMeters` is null. */
export default function DistanceLabel({ label, distanceMeters }) {
  const { formatDistance } = useLocale();
  return (
    <AppText variant="label" color="accent" style={styles.text}>
      {label.toUpperCase()}
      {distanceMeters !== null && ` · ${formatDistance(distanceMeters)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textTransform: 'none' },
});
