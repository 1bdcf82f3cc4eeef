import { View } from 'react-native';
import SectionHeading from '../../../components/SectionHeading';
import VirtualList from '../../../components/VirtualList';
import VisitListStatus from '../../../components/VisitListStatus';
import VisitRow from '../../../components/VisitRow';
import { useStoresById } from '../../../hooks/useCatalog';
import { useLocale } from '../../../hooks/useLocale';
import { layout } from '../../../styles/layout';
import MonthCalendar from './MonthCalendar';
import { useCalendarTab } from './useCalendarTab';

export default function CalendarTab() {
  const { t, formatPeriod, formatPrefecture, formatTimeAndDetail } = useLocale();
  const storesById = useStoresById();
  const { calendarProps, dayKey, dayVisitCount, visits, loadNextPage, hasFailed, retryQueries } =
    useCalendarTab();

  function renderVisit({ item: visit }) {
    const store = storesById.get(visit.storeId);
    const subtitle = formatTimeAndDetail(visit.visitedAt, formatPrefecture(store.prefectureCode));
    return <VisitRow visit={visit} title={store.name} subtitle={subtitle} />;
  }

  return (
    <VirtualList
      data={visits ?? []}
      keyExtractor={(visit) => visit.id}
      renderItem={renderVisit}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <View style={layout.tabContent}>
          <MonthCalendar {...calendarProps} />
          <SectionHeading
            title={formatPeriod(dayKey, 'longDay')}
            note={t('units.visits', { count: dayVisitCount })}
          />
        </View>
      }
      ListFooterComponent={
        <VisitListStatus
          visits={visits}
          hasFailed={hasFailed}
          onRetry={retryQueries}
          emptyText={t('calendar.noVisits')}
        />
      }
    />
  );
}
