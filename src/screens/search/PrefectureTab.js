import { getRowEdges } from '../../components/ListRow';
import PrefectureRow from '../../components/PrefectureRow';
import SectionLabel from '../../components/SectionLabel';
import VirtualList from '../../components/VirtualList';
import { useProgress } from '../../hooks/useCatalog';
import { useLocale } from '../../hooks/useLocale';

export default function PrefectureTab({ onSelect }) {
  const { t, formatNumber } = useLocale();
  const { regions } = useProgress();

  function renderRegion({ item: { id, prefectures, visitedCount, openCount } }) {
    return (
      <>
        <SectionLabel
          title={t(`regions.${id}`)}
          note={`${formatNumber(visitedCount)}/${formatNumber(openCount)}`}
        />
        {prefectures.map((prefecture, index) => (
          <PrefectureRow
            key={prefecture.code}
            prefecture={prefecture}
            onPress={() => onSelect(prefecture.code)}
            {...getRowEdges(index, prefectures.length)}
          />
        ))}
      </>
    );
  }

  return (
    <VirtualList data={regions} keyExtractor={(region) => region.id} renderItem={renderRegion} />
  );
}
