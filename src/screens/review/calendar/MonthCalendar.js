import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import Card from '../../../components/Card';
import { SPACING } from '../../../constants/theme';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library's header takes its language from a global and its "today" from the device's zone.
function NoHeader() {
  return null;
}

export default function MonthCalendar({
  today,
  monthKey,
  selectedDayKey,
  visitDays,
  onChangeMonth,
  onSelectDay,
}) {
  const markedDates = Object.fromEntries(
    visitDays.map(({ dayKey, visitCount }) => [dayKey, { visitCount }])
  );
  markedDates[selectedDayKey] = { ...markedDates[selectedDayKey], isSelected: true };

  const renderDay = useCallback(
    ({ date, marking }) => (
      <CalendarDay date={date} marking={marking} todayKey={today.dayKey} onSelect={onSelectDay} />
    ),
    [today.dayKey, onSelectDay]
  );

  return (
    <Card style={styles.card}>
      <CalendarHeader monthKey={monthKey} maxMonthKey={today.monthKey} onChange={onChangeMonth} />
      <Calendar
        key={monthKey}
        current={`${monthKey}-01`}
        hideExtraDays
        markedDates={markedDates}
        customHeader={NoHeader}
        dayComponent={renderDay}
        theme={CALENDAR_THEME}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
