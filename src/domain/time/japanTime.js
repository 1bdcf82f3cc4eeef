import moment from 'moment';

// Every store is in Japan, so days and months are in Japan time wherever the phone is.
// Japan has no daylight saving time, so a fixed offset is exact.
export const JAPAN_UTC_OFFSET_MINUTES = 9 * 60;
export const JAPAN_TIME_ZONE = 'Asia/Tokyo';

/** Converts an instant (a Date or an ISO 8601 string) to a moment in Japan time. */
export function toJapanTime(instant) {
  return moment.utc(new Date(instant)).utcOffset(JAPAN_UTC_OFFSET_MINUTES);
}

/** Strictly parses `text`, which has no zone, as Japan time. The result can be an invalid moment. */
export function parseJapanTime(text, formats) {
  return moment.utc(text, formats, 'en', true).utcOffset(JAPAN_UTC_OFFSET_MINUTES, true);
}

/** Returns the day of an instant as `YYYY-MM-DD`. */
export function getDayKey(instant) {
  return toJapanTime(instant).format('YYYY-MM-DD');
}

/** Returns the month of an instant as `YYYY-MM`. */
export function getMonthKey(instant) {
  return toJapanTime(instant).format('YYYY-MM');
}

/** Returns the first instant of a day key or a month key. */
export function getPeriodStart(periodKey) {
  return parseJapanTime(periodKey, ['YYYY-MM-DD', 'YYYY-MM']).toISOString();
}

export function addMonths(monthKey, monthCount) {
  return parseJapanTime(monthKey, 'YYYY-MM').add(monthCount, 'months').format('YYYY-MM');
}

/** Returns the twelve month keys that end with `lastMonthKey`, oldest first. */
export function listLastTwelveMonths(lastMonthKey) {
  return Array.from({ length: 12 }, (_, index) => addMonths(lastMonthKey, index - 11));
}
