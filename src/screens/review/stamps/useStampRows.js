import { useMemo } from 'react';
import { getRowEdges } from '../../../components/ListRow';
import { groupBy } from '../../../domain/collections/groupBy';
import { splitIntoRows } from '../../../domain/collections/splitIntoRows';
import { listStamps } from '../../../domain/progress/listStamps';
import { useStatisticsByStoreId, useStoresById } from '../../../hooks/useCatalog';

export const STAMP_COLUMN_COUNT = 3;

/** Returns the grid's rows. By prefecture, each is a group of its own with a `prefectureCode`. */
export function useStampRows(order) {
  const storesById = useStoresById();
  const statisticsByStoreId = useStatisticsByStoreId();

  return useMemo(() => {
    const groups = groupBy(listStamps(storesById, statisticsByStoreId, order), ({ store }) =>
      order === 'prefecture' ? store.prefectureCode : null
    );
    return [...groups].flatMap(([prefectureCode, groupStamps]) =>
      splitIntoRows(groupStamps, STAMP_COLUMN_COUNT).map((stamps, index, rows) => ({
        stamps,
        prefectureCode,
        groupSize: groupStamps.length,
        edges: getRowEdges(index, rows.length),
      }))
    );
  }, [storesById, statisticsByStoreId, order]);
}
