import { StyleSheet } from 'react-native';
import { RATINGS } from '../constants/limits';
import { SPACING } from '../constants/theme';
import { useLocale } from '../hooks/useLocale';
import { useServices } from '../providers/AppContextProvider';
import { layout } from '../styles/layout';
import Card from './Card';
import Icon from './Icon';
import Touchable from './Touchable';

export default function RatingInput({ rating, onChange }) {
  const { t } = useLocale();
  const { haptics } = useServices();

  function selectRating(value) {
    haptics.playSelection();
    onChange(value);
  }

  return (
    <Card style={styles.card}>
      {RATINGS.map((value) => (
        <Touchable
          key={value}
          aria-label={t('units.stars', { count: value })}
          aria-selected={value === rating}
          onPress={() => selectRating(value)}
          style={[layout.centered, styles.star]}
        >
          <Icon name={value <= (rating ?? 0) ? 'star' : 'star-outline'} size={40} color="rating" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'center', paddingVertical: SPACING.md },
  star: { width: 50, height: 50 },
});
