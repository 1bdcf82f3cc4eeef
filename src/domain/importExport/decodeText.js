import Encoding from 'encoding-japanese';
import { assertByteCount } from './importLimits';

// Each candidate costs a pass over the bytes, and the default list has four more before UTF-8.
Encoding.orders = ['UTF16', 'UTF8', 'SJIS'];

/** Decodes UTF-8, UTF-16 or Shift_JIS `bytes`. Throws `file_too_large` before reading any. */
export function decodeText(bytes) {
  assertByteCount(bytes.length);
  return Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
}
