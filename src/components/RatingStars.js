import { StyleSheet, View } from 'react-native';
import { RATINGS } from '../constants/limits';
import { useLocale } from '../hooks/useLocale';
import Icon from './Icon';

export default function RatingStars({ rating, size = 15 }) {
  const { t } = useLocale();
  return (
    <View accessible role="img" aria-label={t('units.stars', { count: rating })} style={styles.row}>
      {RATINGS.map((value) => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          size={size}
          color="rating"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
