import { useCallback, useMemo, useState } from 'react';
import { listStorePhotos } from '../../database/photoRepository';
import { splitIntoRows } from '../../domain/collections/splitIntoRows';
import { usePagedVisits } from '../../hooks/usePagedVisits';
import { useVisitQuery } from '../../hooks/useVisitQuery';

export const PHOTO_COLUMN_COUNT = 3;
const COLLAPSED_PHOTO_COUNT = 2 * PHOTO_COLUMN_COUNT;

function buildItems(photos, visits) {
  const photosHeading = photos.length > 0 ? [{ type: 'photosHeading', key: 'photos' }] : [];
  const photoRows = splitIntoRows(photos, PHOTO_COLUMN_COUNT).map((row) => ({
    type: 'photoRow',
    key: `photo:${row[0].id}`,
    photos: row,
  }));
  const visitItems = visits.map((visit) => ({ type: 'visit', key: `visit:${visit.id}`, visit }));
  return [...photosHeading, ...photoRows, { type: 'visitsHeading', key: 'visits' }, ...visitItems];
}

export function useStoreDetailScreen(storeId) {
  const [isExpanded, setIsExpanded] = useState(false);
  const photoQuery = useVisitQuery(
    useCallback((connection) => listStorePhotos(connection, storeId), [storeId])
  );
  const visitQuery = usePagedVisits(useMemo(() => ({ storeId }), [storeId]));
  const photos = photoQuery.data ?? [];
  const visiblePhotos = isExpanded ? photos : photos.slice(0, COLLAPSED_PHOTO_COUNT);

  function retryQueries() {
    photoQuery.retryQuery();
    visitQuery.retryQuery();
  }

  return {
    items: buildItems(visiblePhotos, visitQuery.visits ?? []),
    photos,
    visits: visitQuery.visits,
    hasHiddenPhotos: visiblePhotos.length < photos.length,
    showAllPhotos: () => setIsExpanded(true),
    loadNextPage: visitQuery.loadNextPage,
    hasFailed: photoQuery.hasFailed || visitQuery.hasFailed,
    retryQueries,
  };
}
