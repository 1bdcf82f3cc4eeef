import { useMemo } from 'react';
import { rankByVisitCount } from '../../../domain/progress/rankings';
import { useStatisticsByStoreId, useStoresById } from '../../../hooks/useCatalog';
import { useLocale } from '../../../hooks/useLocale';
import { useStoreNavigation } from '../../../hooks/useStoreNavigation';
import RankingCard from './RankingCard';

export default function Rankings({ prefectures }) {
  const { t, formatPrefecture } = useLocale();
  const { openStoreDetail, openStoreList } = useStoreNavigation();
  const storesById = useStoresById();
  const statisticsByStoreId = useStatisticsByStoreId();
  const topStores = useMemo(
    () => rankByVisitCount(statisticsByStoreId.values()),
    [statisticsByStoreId]
  );

  const storeRows = topStores.map(({ storeId, visitCount }) => {
    const store = storesById.get(storeId);
    return { name: store.name, visitCount, onPress: () => openStoreDetail(store) };
  });
  const prefectureRows = rankByVisitCount(prefectures).map(({ code, visitCount }) => ({
    name: formatPrefecture(code),
    visitCount,
    onPress: () => openStoreList({ prefectureCode: code }),
  }));

  return (
    <>
      <RankingCard
        title={t('review.topStores')}
        rows={storeRows}
        emptyText={t('review.noTopStores')}
      />
      <RankingCard
        title={t('review.topPrefectures')}
        rows={prefectureRows}
        emptyText={t('review.noTopPrefectures')}
      />
    </>
  );
}
