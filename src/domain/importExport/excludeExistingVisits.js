import { splitInstant } from '../time/splitInstant';

function getMatchKeys({ storeId, visitedAt }) {
  const { dayIndex, minuteOfDay } = splitInstant(visitedAt);
  return { storeDayKey: `${dayIndex}:${storeId}`, minuteOfDay };
}

function groupMinutesByStoreDay(visits) {
  const minutesByStoreDay = new Map();
  for (const visit of visits) {
    const { storeDayKey, minuteOfDay } = getMatchKeys(visit);
    if (!minutesByStoreDay.has(storeDayKey)) minutesByStoreDay.set(storeDayKey, []);
    minutesByStoreDay.get(storeDayKey).push(minuteOfDay);
  }
  return minutesByStoreDay;
}

/** Removes one occurrence of `minute` from `minutes`, and returns whether there was one. */
function removeMinute(minutes, minute) {
  const index = minutes.lastIndexOf(minute);
  if (index !== -1) minutes.splice(index, 1);
  return index !== -1;
}

/**
 * Returns the spreadsheet `rows` that `existingVisits` do not already hold. Each existing visit
 * accounts for at most one row at its store: a row of the same minute if there is one, or else a
 * row of the same day when either of the two has no time (which is stored as 00:00).
 */
export function excludeExistingVisits(rows, existingVisits) {
  const minutesByStoreDay = groupMinutesByStoreDay(existingVisits);

  const inexactRows = [];
  for (const row of rows) {
    const { storeDayKey, minuteOfDay } = getMatchKeys(row);
    const minutes = minutesByStoreDay.get(storeDayKey) ?? [];
    if (!removeMinute(minutes, minuteOfDay)) inexactRows.push({ row, minutes });
  }

  const newRows = [];
  for (const { row, minutes } of inexactRows) {
    const matchingMinute = row.hasTime ? 0 : minutes[minutes.length - 1];
    if (!removeMinute(minutes, matchingMinute)) newRows.push(row);
  }
  return newRows;
}
