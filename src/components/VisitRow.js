import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useStoreById } from '../hooks/useCatalog';
import { useLocale } from '../hooks/useLocale';
import { layout } from '../styles/layout';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import RatingStars from './RatingStars';
import VisitThumbnail from './VisitThumbnail';

export const VISIT_ROW_HEIGHT = 86;

/** A compact card that opens Visit detail. */
export default function VisitRow({ visit, title, subtitle }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const store = useStoreById(visit.storeId);
  const ratingLabel = t('units.stars', { count: visit.rating });
  return (
    <Card
      aria-label={[title, subtitle, ratingLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      style={[layout.row, styles.card]}
    >
      <VisitThumbnail
        photoId={visit.firstPhotoId}
        store={store}
        stampSize={56}
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        <RatingStars rating={visit.rating} />
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: VISIT_ROW_HEIGHT, gap: SPACING.md, padding: 10, marginBottom: SPACING.sm },
  thumbnail: { width: 64, height: 64, borderRadius: RADII.photo },
  text: { flex: 1, gap: 2 },
});
