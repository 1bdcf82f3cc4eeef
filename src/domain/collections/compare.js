/** Orders strings by UTF-16 code unit, which is chronological for ISO 8601 UTC strings. */
export function compareText(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
