import { detectFileType } from '../../../src/domain/importExport/detectFileType';
import { encodeUtf8 } from './fixtures';

test.each([
  ['a ZIP archive', 'zip', encodeUtf8('PK\x03\x04\x14\x00')],
  ['an object', 'json', encodeUtf8('{"format":')],
  ['an indented array', 'json', encodeUtf8('\r\n[\r\n  {')],
  ['an object after a BOM', 'json', encodeUtf8('\uFEFF{"format":')],
  ['an object in UTF-16', 'json', Buffer.from('\uFEFF{"format":', 'utf16le')],
  ['a header row', 'csv', encodeUtf8('店舗名,訪問日')],
  ['a header that starts with PK', 'csv', encodeUtf8('PK,store,date')],
  ['a title in brackets', 'csv', encodeUtf8('[2024] Visits\nstore,date')],
  ['an empty file', 'csv', new Uint8Array()],
])('detects %s as %s', (_description, expected, bytes) => {
  expect(detectFileType(bytes)).toBe(expected);
});
