import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import GridRow from '../../components/GridRow';
import Icon from '../../components/Icon';
import PhotoTile from '../../components/PhotoTile';
import RatingStars from '../../components/RatingStars';
import StoreCard from '../../components/StoreCard';
import Tag from '../../components/Tag';
import VisitThumbnail from '../../components/VisitThumbnail';
import { MAX_PHOTO_COUNT } from '../../constants/limits';
import { RADII, SPACING } from '../../constants/theme';
import { isOpen } from '../../domain/catalog/storeStatus';
import { useStoreById } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { useStoreNavigation } from '../../hooks/useStoreNavigation';
import { layout } from '../../styles/layout';

function VisitPhotos({ visit, store }) {
  const photos = visit.photos.map((photo) => ({ ...photo, visitedAt: visit.visitedAt }));
  const [firstPhoto, ...otherPhotos] = photos;
  if (!firstPhoto)
    return <VisitThumbnail photoId={null} store={store} stampSize={168} style={styles.stamp} />;
  return (
    <View style={styles.group}>
      <PhotoTile photo={firstPhoto} photos={photos} aspectRatio={4 / 3} />
      {otherPhotos.length > 0 && (
        <GridRow
          items={otherPhotos}
          columnCount={MAX_PHOTO_COUNT - 1}
          renderItem={(photo) => <PhotoTile photo={photo} photos={photos} />}
        />
      )}
    </View>
  );
}

export default function VisitContent({ visit }) {
  const { t, formatDate, formatPrefecture, formatTimeAndDetail } = useLocale();
  const { openStoreDetail } = useStoreNavigation();
  const store = useStoreById(visit.storeId);

  return (
    <View style={layout.stack}>
      <VisitPhotos visit={visit} store={store} />
      <StoreCard
        store={store}
        subtitle={formatPrefecture(store.prefectureCode)}
        onPress={() => openStoreDetail(store)}
      >
        {!isOpen(store) && <Tag tone="negative" label={t('store.closed')} />}
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </StoreCard>
      <Card style={styles.group}>
        <AppText variant="heading">{formatDate(visit.visitedAt, 'weekdayDate')}</AppText>
        <View style={[layout.wrappedRow, styles.details]}>
          <AppText variant="secondaryStrong" color="accent">
            {formatTimeAndDetail(visit.visitedAt, t(`visit.sources.${visit.source}`))}
          </AppText>
          <RatingStars rating={visit.rating} size={20} />
        </View>
        {visit.comment !== '' && <AppText selectable>{visit.comment}</AppText>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  details: { justifyContent: 'space-between' },
  stamp: { height: 208, borderRadius: RADII.card },
});
