import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import StatisticCards from '../../components/StatisticCards';
import Tag from '../../components/Tag';
import { SPACING } from '../../constants/theme';
import { isOpen } from '../../domain/catalog/storeStatus';
import { useStoreStatistics } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import StoreCover from './StoreCover';
import StoreLocationCard from './StoreLocationCard';

export default function StoreOverview({ store, coverPhoto }) {
  const { t, formatDate, formatNumber, formatPrefecture } = useLocale();
  const statistics = useStoreStatistics(store.id);
  const formatVisitDate = (instant) => (instant ? formatDate(instant, 'compactDate') : '–');

  return (
    <View style={layout.stack}>
      <View style={styles.identity}>
        <StoreCover store={store} coverPhoto={coverPhoto} />
        <View style={layout.row}>
          <AppText variant="label" color="accent">
            {formatPrefecture(store.prefectureCode)}
          </AppText>
          <Tag tone={isOpen(store) ? 'positive' : 'negative'} label={t(`store.${store.status}`)} />
        </View>
        <AppText variant="storeName" role="heading" selectable>
          {store.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" selectable>
          {store.address}
        </AppText>
      </View>
      <StatisticCards
        statistics={[
          { label: t('store.visitCount'), value: formatNumber(statistics?.visitCount ?? 0) },
          { label: t('store.firstVisit'), value: formatVisitDate(statistics?.firstVisitedAt) },
          { label: t('store.lastVisit'), value: formatVisitDate(statistics?.lastVisitedAt) },
        ]}
      />
      <StoreLocationCard store={store} />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACING.xs },
});
