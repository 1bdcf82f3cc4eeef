import Icon from '../../../components/Icon';
import { getRowEdges } from '../../../components/ListRow';
import PrefectureRow from '../../../components/PrefectureRow';
import SectionHeading from '../../../components/SectionHeading';
import { getRemainingCount } from '../../../domain/progress/progress';
import { findClosestToComplete } from '../../../domain/progress/rankings';
import { useLocale } from '../../../hooks/useLocale';
import { useStoreNavigation } from '../../../hooks/useStoreNavigation';

export default function ClosestPrefectures({ prefectures }) {
  const { t } = useLocale();
  const { openStoreList } = useStoreNavigation();
  const closestPrefectures = findClosestToComplete(prefectures);
  if (closestPrefectures.length === 0) return null;

  return (
    <>
      <SectionHeading title={t('review.closest')} />
      {closestPrefectures.map((prefecture, index) => (
        <PrefectureRow
          key={prefecture.code}
          prefecture={prefecture}
          note={t('review.storesLeft', { count: getRemainingCount(prefecture) })}
          onPress={() =>
            openStoreList({ prefectureCode: prefecture.code, visitFilter: 'unvisited' })
          }
          {...getRowEdges(index, closestPrefectures.length)}
        >
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </PrefectureRow>
      ))}
    </>
  );
}
