import { toJapanTime } from './japanTime';

const MIN_YEAR_COUNT = 8;

/** Returns the recent years and every earlier one back to the first visit, newest first. */
export function listCalendarYears(storeStatistics, currentYear) {
  const [firstVisitedAt] = Array.from(storeStatistics, (row) => row.firstVisitedAt).sort();
  const firstYear = firstVisitedAt ? toJapanTime(firstVisitedAt).year() : currentYear;
  const length = Math.max(currentYear - firstYear + 1, MIN_YEAR_COUNT);
  return Array.from({ length }, (_, index) => currentYear - index);
}
