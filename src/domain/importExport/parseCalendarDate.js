import { JAPAN_UTC_OFFSET_MINUTES } from '../time/japanTime';

export const DATE_ORDERS = ['yearFirst', 'monthFirst', 'dayFirst'];

const MIN_YEAR = 1000;
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const ERA_BASE_YEARS = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
const ERA_YEAR = /^(令和|平成|r|h) ?(\d{1,2}|元)(?!\d)/;
const WEEKDAY =
  /\([月火水木金土日・祝曜]+\)|[月火水木金土日]曜日?|\(?\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?\)?,?/;

// Each pattern captures three date fields and the text after them.
const YEAR_FIRST = /^(\d{4}) ?[-/.年 ] ?(\d{1,2}) ?[-/.月 ] ?(\d{1,2})(?!\d)(?: ?日|\.)?(.*)$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})(?!\d)(.*)$/;
const MONTH_NAME_FIRST =
  /^([a-z]{3})[a-z]*[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/, ]+(\d{4})(?!\d)(.*)$/;
const MONTH_NAME_SECOND =
  /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3})[a-z]*[-/., ]*(\d{4}|\d{2})(?![\d:])(.*)$/;
const UNKNOWN_ORDER = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{1,4})(?!\d)(.*)$/;

function convertEraYear(_match, era, year) {
  return ERA_BASE_YEARS[era] + (year === '元' ? 1 : Number(year));
}

function normalizeDateText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐–—−ー]/g, '-')
    .replace(WEEKDAY, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(ERA_YEAR, convertEraYear);
}

function getMonthNumber(monthPrefix) {
  return MONTH_PREFIXES.indexOf(monthPrefix) + 1;
}

/** Returns the timestamp of 00:00 Japan time, or null when the date does not exist. */
function getDayStart(yearText, month, day) {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const date = new Date(Date.UTC(year, month - 1, day));
  const hasOverflowed = date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day;
  if (year < MIN_YEAR || hasOverflowed) return null;
  return date.getTime() - JAPAN_UTC_OFFSET_MINUTES * 60_000;
}

function matchKnownOrder(text) {
  const numericMatch = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (numericMatch) {
    const [, year, month, day, remainder] = numericMatch;
    return { dayStart: getDayStart(year, Number(month), Number(day)), remainder };
  }
  const monthFirstMatch = MONTH_NAME_FIRST.exec(text);
  if (monthFirstMatch) {
    const [, month, day, year, remainder] = monthFirstMatch;
    return { dayStart: getDayStart(year, getMonthNumber(month), Number(day)), remainder };
  }
  const dayFirstMatch = MONTH_NAME_SECOND.exec(text);
  if (dayFirstMatch) {
    const [, day, month, year, remainder] = dayFirstMatch;
    return { dayStart: getDayStart(year, getMonthNumber(month), Number(day)), remainder };
  }
  return null;
}

/**
 * Parses the date that starts `text`, or returns null. `dayStarts` maps each of DATE_ORDERS to the
 * timestamp that the date has in that order, or to null. `remainder` is the text after the date.
 * Patterns are used because trying a list of moment formats on every row is too slow.
 */
export function parseCalendarDate(text) {
  const normalizedText = normalizeDateText(text);
  const knownDate = matchKnownOrder(normalizedText);
  if (knownDate) {
    const { dayStart, remainder } = knownDate;
    const dayStarts = { yearFirst: dayStart, monthFirst: dayStart, dayFirst: dayStart };
    return { dayStarts, remainder };
  }

  const match = UNKNOWN_ORDER.exec(normalizedText);
  if (!match) return null;
  const [, first, second, third, remainder] = match;
  const dayStarts = {
    yearFirst: getDayStart(first, Number(second), Number(third)),
    monthFirst: getDayStart(third, Number(first), Number(second)),
    dayFirst: getDayStart(third, Number(second), Number(first)),
  };
  return { dayStarts, remainder };
}
