import { JAPAN_UTC_OFFSET_MINUTES } from './japanTime';

const MINUTES_PER_DAY = 24 * 60;

/**
 * Splits an ISO 8601 `instant` into its day since 1970 and its minute of that day, in Japan time.
 * An import calls this for every row, where creating a moment would be too slow.
 */
export function splitInstant(instant) {
  const minuteCount = Math.floor(Date.parse(instant) / 60_000) + JAPAN_UTC_OFFSET_MINUTES;
  const dayIndex = Math.floor(minuteCount / MINUTES_PER_DAY);
  return { dayIndex, minuteOfDay: minuteCount - dayIndex * MINUTES_PER_DAY };
}

/** 00:00 counts as no time, because spreadsheets write it for a date that has none. */
export function hasTimeOfDay(instant) {
  return splitInstant(instant).minuteOfDay !== 0;
}
