import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EarnedStamp from '../../components/EarnedStamp';
import Sheet from '../../components/Sheet';
import Tag from '../../components/Tag';
import { SPACING } from '../../constants/theme';
import { getDistanceMeters } from '../../domain/map/nearbyStores';
import { useStoreById, useStoreStatistics } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { useStoreNavigation } from '../../hooks/useStoreNavigation';
import { useSessionState } from '../../providers/AppContextProvider';
import { layout } from '../../styles/layout';
import DistanceLabel from './DistanceLabel';

function VisitSummary({ storeId }) {
  const { t, formatDate } = useLocale();
  const statistics = useStoreStatistics(storeId);
  if (!statistics) return <Tag tone="neutral" label={t('store.noVisits')} />;
  const date = formatDate(statistics.lastVisitedAt, 'date');
  return <Tag label={t('store.visitSummary', { count: statistics.visitCount, date })} />;
}

function StoreSummary({ store }) {
  const { t, formatPrefecture } = useLocale();
  const { openStoreDetail, openCheckIn } = useStoreNavigation();
  const position = useSessionState((session) => session.position);

  return (
    <View style={styles.content}>
      <View style={layout.row}>
        <View style={styles.text}>
          <DistanceLabel
            label={formatPrefecture(store.prefectureCode)}
            distanceMeters={position && getDistanceMeters(position, store)}
          />
          <AppText variant="storeName" role="heading" maxFontSizeMultiplier={1.15}>
            {store.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
            {store.address}
          </AppText>
          <View style={styles.visitSummary}>
            <VisitSummary storeId={store.id} />
          </View>
        </View>
        <EarnedStamp store={store} size={88} />
      </View>
      <View style={layout.stretchedRow}>
        <Button
          variant="secondary"
          label={t('store.details')}
          onPress={() => openStoreDetail(store)}
          style={styles.detailsButton}
        />
        <Button
          icon="cafe"
          label={t('checkIn.title')}
          onPress={() => openCheckIn(store)}
          style={styles.checkInButton}
        />
      </View>
    </View>
  );
}

/** It has no backdrop, so the map stays usable behind it. */
export default function MarkerSheet({ storeId, ...sheetProps }) {
  const store = useStoreById(storeId);
  return (
    <Sheet isInline hasBackdrop={false} {...sheetProps}>
      {store && <StoreSummary store={store} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xs },
  text: { flex: 1, gap: 2 },
  visitSummary: { flexDirection: 'row', marginTop: SPACING.xs },
  detailsButton: { flexGrow: 1 },
  checkInButton: { flexGrow: 2, flexShrink: 1 },
});
