import { useCallback, useMemo, useState } from 'react';
import { countVisitsByDay } from '../../../database/statisticsRepository';
import { usePagedVisits } from '../../../hooks/usePagedVisits';
import { useToday } from '../../../hooks/useToday';
import { useVisitQuery } from '../../../hooks/useVisitQuery';

export function useCalendarTab() {
  const today = useToday();
  const [monthKey, setMonthKey] = useState(today.monthKey);
  const [chosenDayKey, setChosenDayKey] = useState(today.dayKey);

  const dayQuery = useVisitQuery(
    useCallback((connection) => countVisitsByDay(connection, monthKey), [monthKey])
  );
  // The query keeps the previous month's rows while it reloads.
  const visitDays = (dayQuery.data ?? []).filter((day) => day.dayKey.startsWith(monthKey));
  // Until a day of this month is tapped, the list shows its first day with a visit.
  const dayKey = chosenDayKey.startsWith(monthKey)
    ? chosenDayKey
    : (visitDays[0]?.dayKey ?? `${monthKey}-01`);
  const visitQuery = usePagedVisits(useMemo(() => ({ dayKey }), [dayKey]));

  function retryQueries() {
    dayQuery.retryQuery();
    visitQuery.retryQuery();
  }

  return {
    calendarProps: {
      today,
      monthKey,
      selectedDayKey: dayKey,
      visitDays,
      onChangeMonth: setMonthKey,
      onSelectDay: setChosenDayKey,
    },
    dayKey,
    dayVisitCount: visitDays.find((day) => day.dayKey === dayKey)?.visitCount ?? 0,
    visits: visitQuery.visits,
    loadNextPage: visitQuery.loadNextPage,
    hasFailed: dayQuery.hasFailed || visitQuery.hasFailed,
    retryQueries,
  };
}
