import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import RatingStars from '../../components/RatingStars';
import VisitThumbnail from '../../components/VisitThumbnail';
import { RADII, SPACING } from '../../constants/theme';
import { useStoreById } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../providers/ThemeProvider';
import { layout } from '../../styles/layout';

function VisitCard({ visit, isFromThisYear }) {
  const { t, formatDate, formatPrefecture } = useLocale();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const store = useStoreById(visit.storeId);
  const date = formatDate(visit.visitedAt, isFromThisYear ? 'weekdayDay' : 'weekdayDate');
  const labelParts = [store.name, date, t('units.stars', { count: visit.rating }), visit.comment];

  return (
    <Card
      isPadded={false}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      style={styles.card}
    >
      <VisitThumbnail
        photoId={visit.firstPhotoId}
        store={store}
        stampSize={96}
        style={visit.firstPhotoId ? styles.photo : styles.stamp}
      />
      {visit.photoCount > 1 && (
        <View style={[layout.row, styles.photoCount, { backgroundColor: colors.photoOverlay }]}>
          <Icon name="images-outline" size={13} color="onPhoto" />
          <AppText variant="captionStrong" color="onPhoto">
            {visit.photoCount}
          </AppText>
        </View>
      )}
      <View style={styles.text}>
        <View style={layout.row}>
          <AppText variant="button" style={layout.fill}>
            {store.name}
          </AppText>
          <RatingStars rating={visit.rating} />
        </View>
        <AppText variant="captionStrong" color="accent">
          {`${date} · ${formatPrefecture(store.prefectureCode)}`}
        </AppText>
        {visit.comment !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {visit.comment}
          </AppText>
        )}
      </View>
    </Card>
  );
}

export default memo(VisitCard);

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  photo: { height: 176 },
  stamp: { height: 116 },
  photoCount: {
    position: 'absolute',
    top: 10,
    right: 10,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.full,
  },
  text: { gap: 3, paddingHorizontal: 14, paddingVertical: SPACING.md },
});
