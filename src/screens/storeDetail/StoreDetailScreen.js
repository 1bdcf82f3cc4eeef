import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import FooterBar from '../../components/FooterBar';
import GridRow from '../../components/GridRow';
import PhotoTile from '../../components/PhotoTile';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import TextButton from '../../components/TextButton';
import VirtualList from '../../components/VirtualList';
import VisitListStatus from '../../components/VisitListStatus';
import VisitRow from '../../components/VisitRow';
import { SPACING } from '../../constants/theme';
import { useStoreById } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { useStoreNavigation } from '../../hooks/useStoreNavigation';
import StoreOverview from './StoreOverview';
import StoreTopBar from './StoreTopBar';
import { PHOTO_COLUMN_COUNT, useStoreDetailScreen } from './useStoreDetailScreen';

const OPAQUE_BAR_SCROLL_OFFSET = 56;

export default function StoreDetailScreen({ route }) {
  const { t, formatVisitDate } = useLocale();
  const [isScrolled, setIsScrolled] = useState(false);
  const { openCheckIn } = useStoreNavigation();
  const store = useStoreById(route.params.storeId);
  const detail = useStoreDetailScreen(store.id);

  function renderItem({ item }) {
    switch (item.type) {
      case 'photosHeading':
        return (
          <SectionHeading title={t('store.photos')}>
            {detail.hasHiddenPhotos && (
              <TextButton label={t('common.seeAll')} onPress={detail.showAllPhotos} />
            )}
          </SectionHeading>
        );
      case 'photoRow':
        return (
          <GridRow
            items={item.photos}
            columnCount={PHOTO_COLUMN_COUNT}
            renderItem={(photo) => <PhotoTile photo={photo} photos={detail.photos} />}
            style={styles.photoRow}
          />
        );
      case 'visitsHeading':
        return <SectionHeading title={t('store.visits')} />;
      default:
        return (
          <VisitRow
            visit={item.visit}
            title={formatVisitDate(item.visit.visitedAt)}
            subtitle={item.visit.comment}
          />
        );
    }
  }

  return (
    <Screen>
      <VirtualList
        data={detail.items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        resetKey={store.id}
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > OPAQUE_BAR_SCROLL_OFFSET)
        }
        onEndReached={detail.loadNextPage}
        ListHeaderComponent={
          <StoreOverview key={store.id} store={store} coverPhoto={detail.photos[0]} />
        }
        ListFooterComponent={
          <VisitListStatus
            visits={detail.visits}
            hasFailed={detail.hasFailed}
            onRetry={detail.retryQueries}
            emptyText={t('store.stampHint')}
          />
        }
      />
      <StoreTopBar title={store.name} isOpaque={isScrolled} />
      <FooterBar>
        <Button icon="cafe" label={t('checkIn.title')} onPress={() => openCheckIn(store)} />
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photoRow: { marginBottom: SPACING.sm },
});
