import { useCallback } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryFailure from '../../components/QueryFailure';
import SectionLabel from '../../components/SectionLabel';
import Skeleton from '../../components/Skeleton';
import VirtualList from '../../components/VirtualList';
import { countVisitsByMonth } from '../../database/statisticsRepository';
import { useLocale } from '../../hooks/useLocale';
import { usePagedVisits } from '../../hooks/usePagedVisits';
import { useToday } from '../../hooks/useToday';
import { useVisitQuery } from '../../hooks/useVisitQuery';
import BackupReminder from './BackupReminder';
import VisitCard from './VisitCard';

const SKELETON_CARD_HEIGHT = 260;

/** The count is of the whole month, so a filtered list leaves it out. */
function MonthHeading({ monthKey, isFiltered }) {
  const { t, formatPeriod } = useLocale();
  const { data: [month] = [] } = useVisitQuery(
    useCallback((connection) => countVisitsByMonth(connection, [monthKey]), [monthKey])
  );
  const hasCount = !isFiltered && month?.monthKey === monthKey;
  return (
    <SectionLabel
      title={formatPeriod(monthKey, 'month')}
      note={hasCount ? t('units.visits', { count: month.visitCount }) : null}
      noteColor="textSecondary"
    />
  );
}

export default function VisitList({ filter, onClearFilter }) {
  const { t } = useLocale();
  const { visits, hasFailed, retryQuery, loadNextPage } = usePagedVisits(filter);
  const today = useToday();
  const isFiltered = filter.terms.length > 0;

  function renderVisit({ item: visit, index }) {
    const startsMonth = visit.monthKey !== visits[index - 1]?.monthKey;
    return (
      <>
        {startsMonth && <MonthHeading monthKey={visit.monthKey} isFiltered={isFiltered} />}
        <VisitCard visit={visit} isFromThisYear={visit.monthKey.startsWith(today.yearKey)} />
      </>
    );
  }

  function renderEmptyList() {
    if (hasFailed) return <QueryFailure onRetry={retryQuery} />;
    if (!visits || !isFiltered) return <Skeleton height={SKELETON_CARD_HEIGHT} count={3} />;
    return (
      <EmptyState icon="search" title={t('history.noResults')} body={t('history.noResultsHint')}>
        <Button label={t('history.showAll')} onPress={onClearFilter} />
      </EmptyState>
    );
  }

  return (
    <VirtualList
      testID="visit-list"
      data={visits ?? []}
      keyExtractor={(visit) => visit.id}
      renderItem={renderVisit}
      resetKey={filter}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={isFiltered ? null : <BackupReminder />}
      ListEmptyComponent={renderEmptyList()}
    />
  );
}
