const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function isRecord(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isUuid(text) {
  return UUID.test(text);
}

/** Returns a string or a number as trimmed text, and '' for any other `value`. */
export function toText(value) {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? value.trim() : '';
}

/** Returns a number or a numeric string as a number, and NaN for any other `value`. */
export function toNumber(value) {
  if (typeof value === 'number') return value;
  const text = toText(value);
  return text === '' ? NaN : Number(text.normalize('NFKC'));
}
