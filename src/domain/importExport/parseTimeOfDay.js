import { JAPAN_UTC_OFFSET_MINUTES } from '../time/japanTime';

const ZONE = /(?:(z|utc|gmt)|jst|(?:utc|gmt)?([+-])(0?\d|1[0-4]):?([0-5]\d)?(?:\([^()]*\))?)$/;
// In `10:00-11:00`, the hyphen starts an end time. A negative offset follows seconds or GMT.
const NEGATIVE_OFFSET = /(:\d{2}:\d{2}(\.\d+)?|utc|gmt)-/;
const MERIDIEM = /[ap]\.?m\.?|午[前後]/;
const AFTERNOON = /p|後/;
const CLOCK_PATTERNS = [
  /^(\d{1,2}):(\d{2})(?::(\d{2}(?:\.\d+)?))?$/,
  /^(\d{1,2})時(?:(\d{1,2})分?)?(?:(\d{1,2})秒)?$/,
  /^(\d{2})(\d{2})(\d{2})?$/,
];

function getUtcOffsetMinutes(text) {
  const [, utcName, sign, hours, minutes = 0] = ZONE.exec(text) ?? [];
  if (utcName) return 0;
  if (!sign) return JAPAN_UTC_OFFSET_MINUTES;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function parseClock(text) {
  const pattern = CLOCK_PATTERNS.find((candidate) => candidate.test(text));
  if (!pattern) return null;
  const [, hour, minute = 0, second = 0] = pattern.exec(text);
  const clock = { hour: Number(hour), minute: Number(minute), second: Number(second) };
  return clock.hour < 24 && clock.minute < 60 && clock.second < 60 ? clock : null;
}

function applyMeridiem(hour, meridiem) {
  if (!meridiem || hour > 12) return hour;
  return (hour % 12) + (AFTERNOON.test(meridiem) ? 12 : 0);
}

/**
 * Parses a time such as `7:30`, `7:30 PM`, `午後7時半` or `22:30:00Z`. Returns its distance in
 * milliseconds from 00:00 Japan time of the date that it accompanies, or null when it is invalid.
 */
export function parseTimeOfDay(text) {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|頃|ごろ/g, '');
  if (compactText.includes('-') && !NEGATIVE_OFFSET.test(compactText)) return null;

  const meridiem = MERIDIEM.exec(compactText)?.[0];
  const clockText = compactText.replace(ZONE, '').replace(MERIDIEM, '').replace('時半', '時30分');
  const isHourOnly = meridiem && /^\d{1,2}$/.test(clockText);
  const clock = parseClock(isHourOnly ? `${clockText}:00` : clockText);
  if (!clock) return null;

  const zoneShiftMinutes = JAPAN_UTC_OFFSET_MINUTES - getUtcOffsetMinutes(compactText);
  const minutes = applyMeridiem(clock.hour, meridiem) * 60 + clock.minute + zoneShiftMinutes;
  return Math.round((minutes * 60 + clock.second) * 1000);
}
