import { DATE_ORDERS, parseCalendarDate } from './parseCalendarDate';
import { parseTimeOfDay } from './parseTimeOfDay';

const SECONDS_PER_DAY = 86_400;
const MAX_DATE_TEXT_LENGTH = 100;
const SPREADSHEET_EPOCH = Date.parse('1899-12-30T00:00:00+09:00');
// Numbers count as dates only in recent decades, so that a year or a row number does not.
const SPREADSHEET_SERIAL = /^[3-5]\d{4}(\.\d+)?$/;
const UNIX_SECONDS = /^1\d{9}(\.\d+)?$/;
const UNIX_MILLISECONDS = /^1\d{12}$/;
const DATE_TIME_SEPARATOR = /^[ ,]*(t|at )?/;

const INVALID_DATE = { errorCode: 'invalid_date' };

function createResult(timestamp) {
  return { instant: new Date(timestamp).toISOString() };
}

function isCanonicalInstant(text) {
  return text.length === 24 && text.endsWith('Z') && new Date(text).toJSON() === text;
}

/** Returns a final result, or `{ validOrders, dayStarts, timeMs }` for resolveOrder to finish. */
function parseDateCell(text) {
  if (text === '') return { errorCode: 'missing_date' };
  if (text.length > MAX_DATE_TEXT_LENGTH) return INVALID_DATE;
  if (isCanonicalInstant(text)) return { instant: text };
  if (UNIX_SECONDS.test(text)) return createResult(Math.round(Number(text) * 1000));
  if (UNIX_MILLISECONDS.test(text)) return createResult(Number(text));
  if (SPREADSHEET_SERIAL.test(text)) {
    return createResult(SPREADSHEET_EPOCH + Math.round(Number(text) * SECONDS_PER_DAY) * 1000);
  }

  const date = parseCalendarDate(text);
  if (!date) return INVALID_DATE;
  const timeText = date.remainder.replace(DATE_TIME_SEPARATOR, '');
  const timeMs = timeText === '' ? 0 : parseTimeOfDay(timeText);
  const validOrders = DATE_ORDERS.filter((order) => date.dayStarts[order] !== null);
  if (timeMs === null || validOrders.length === 0) return INVALID_DATE;
  return { validOrders, dayStarts: date.dayStarts, timeMs };
}

function resolveOrder({ validOrders, dayStarts, timeMs }, columnOrders) {
  // A column that mixes orders has none in common, and then each date must be clear by itself.
  const orders = columnOrders.length > 0 ? columnOrders : validOrders;
  const dayStart = dayStarts[orders[0]];
  if (orders.some((order) => dayStarts[order] !== dayStart)) return { errorCode: 'ambiguous_date' };
  return createResult(dayStart + timeMs);
}

/**
 * Returns `{ instant }` (ISO 8601, UTC) or `{ errorCode }` for each of `texts`. They are parsed
 * together because `13/04/2024` settles the order of `03/04/2024`. No zone means Japan time.
 */
export function parseDateColumn(texts) {
  const cells = texts.map(parseDateCell);
  const unresolvedCells = cells.filter((cell) => cell.validOrders);
  const columnOrders = DATE_ORDERS.filter((order) =>
    unresolvedCells.every((cell) => cell.validOrders.includes(order))
  );
  return cells.map((cell) => (cell.validOrders ? resolveOrder(cell, columnOrders) : cell));
}
