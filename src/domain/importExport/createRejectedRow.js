const MAX_VALUE_LENGTH = 40;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function truncateText(text) {
  if (text.length <= MAX_VALUE_LENGTH) return text;
  return `${text.slice(0, MAX_VALUE_LENGTH).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

/** Returns `{ rowNumber, code, value? }`, with `value` as text that is short enough to display. */
export function createRejectedRow(rowNumber, { code, value }) {
  if (value === undefined || value === '' || typeof value === 'object') return { rowNumber, code };
  return { rowNumber, code, value: truncateText(String(value)) };
}
