import { decodeText } from '../../../src/domain/importExport/decodeText';
import { encodeUtf8, matchAppError } from './fixtures';

test.each([
  ['UTF-8', [0xe5, 0xba, 0x97, 0x2c]],
  ['UTF-16LE', [0xff, 0xfe, 0x97, 0x5e, 0x2c, 0x00]],
  ['UTF-16BE', [0xfe, 0xff, 0x5e, 0x97, 0x00, 0x2c]],
  ['Shift_JIS', [0x93, 0x58, 0x2c]],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(new Uint8Array(bytes))).toBe('店,');
});

test('keeps characters outside the Basic Multilingual Plane', () => {
  expect(decodeText(encodeUtf8('🍰𠮷'))).toBe('🍰𠮷');
});

test('refuses more than 50 MB', () => {
  expect(() => decodeText(new Uint8Array(50_000_001))).toThrow(
    matchAppError('file_too_large', { maxMegabyteCount: 50 })
  );
});
