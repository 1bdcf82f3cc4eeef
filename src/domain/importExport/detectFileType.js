const INSPECTED_BYTE_COUNT = 512;
// The second signature starts an archive with no entries.
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const BYTE_ORDER_MARK = /^(\xEF\xBB\xBF|\xFF\xFE|\xFE\xFF)/;
// A bracket alone is not enough: a spreadsheet's title can be "[2024] Visits".
const JSON_START = /^\s*(\{|\[\s*([{[\]"]|$))/;

/** Returns 'zip', 'json' or 'csv' from content, since pickers report unreliable MIME types. */
export function detectFileType(firstBytes) {
  const byteString = String.fromCharCode(...firstBytes.slice(0, INSPECTED_BYTE_COUNT));
  if (ZIP_SIGNATURES.some((signature) => byteString.startsWith(signature))) return 'zip';

  // UTF-16 pads each ASCII character with a zero byte.
  const asciiText = byteString.replace(BYTE_ORDER_MARK, '').replace(/\0/g, '');
  return JSON_START.test(asciiText) ? 'json' : 'csv';
}
