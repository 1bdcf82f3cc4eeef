import fc from 'fast-check';
import { getErrorCode } from '../../../src/domain/errors/AppError';
import { buildVisitJson } from '../../../src/domain/importExport/buildVisitJson';
import { decodeText } from '../../../src/domain/importExport/decodeText';
import { parseVisitCsv } from '../../../src/domain/importExport/parseVisitCsv';
import { parseVisitJson } from '../../../src/domain/importExport/parseVisitJson';
import { createStore, createVisit, encodeUtf8, NOW, parseExportFile } from './fixtures';

const OPTIONS = { stores: [createStore()], now: NOW };
const VALID_CSV = 'store,date,time,rating,comment\n目黒店,2024/3/1,7:30,4,"a, b"\n';
const VALID_JSON = buildVisitJson({ ...OPTIONS, visits: [createVisit()] });

const instantArbitrary = fc
  .date({ min: new Date('1900-01-01T00:00:00Z'), max: NOW, noInvalidDate: true })
  .map((date) => date.toISOString());
const edgeArbitrary = fc.integer({ min: 1, max: 2048 });
const visitArbitrary = fc.record({
  id: fc.noBias(fc.uuid()),
  storeId: fc.constant('meguro'),
  visitedAt: instantArbitrary,
  rating: fc.integer({ min: 1, max: 5 }),
  comment: fc.string({ unit: 'binary', maxLength: 500 }).filter((text) => !text.includes('\0')),
  source: fc.constantFrom('checkin', 'manual'),
  createdAt: instantArbitrary,
  updatedAt: instantArbitrary,
  photos: fc
    .array(fc.record({ id: fc.noBias(fc.uuid()), width: edgeArbitrary, height: edgeArbitrary }), {
      maxLength: 4,
    })
    .map((photos) => photos.map((photo, order) => ({ ...photo, order }))),
});

/** Generates random bytes, alone or inserted into `validText` so that they pass the first checks. */
function createBytesArbitrary(validText) {
  const validBytes = encodeUtf8(validText);
  const corruptedBytes = fc
    .tuple(fc.nat(validBytes.length), fc.uint8Array({ maxLength: 3 }))
    .map(([index, bytes]) =>
      Uint8Array.of(...validBytes.slice(0, index), ...bytes, ...validBytes.slice(index))
    );
  return fc.oneof(fc.uint8Array(), corruptedBytes);
}

function hasResultOrErrorCode(parse) {
  try {
    return Array.isArray(parse().visits);
  } catch (error) {
    return getErrorCode(error) !== 'unknown';
  }
}

test('any exported visits are imported unchanged from UTF-8 bytes', () => {
  fc.assert(
    fc.property(fc.array(visitArbitrary), (visits) => {
      const bytes = encodeUtf8(buildVisitJson({ ...OPTIONS, visits }));

      expect(parseVisitJson(decodeText(bytes), { stores: [], now: NOW }).visits).toEqual(visits);
    })
  );
});

test('parseVisitJson answers any bytes with a result or a coded error', () => {
  fc.assert(
    fc.property(createBytesArbitrary(VALID_JSON), (bytes) =>
      hasResultOrErrorCode(() => parseVisitJson(decodeText(bytes), OPTIONS))
    ),
    { numRuns: 500 }
  );
});

test('parseVisitCsv answers any bytes with a result or a coded error', () => {
  fc.assert(
    fc.property(createBytesArbitrary(VALID_CSV), (bytes) =>
      hasResultOrErrorCode(() => parseVisitCsv(bytes, OPTIONS))
    ),
    { numRuns: 500 }
  );
});

test('a visit with any JSON value in any field is either imported or rejected', () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(createVisit()), 'photos');

  fc.assert(
    fc.property(fieldArbitrary, fc.jsonValue(), (field, value) => {
      const { visits, rejectedRows } = parseExportFile({
        visits: [createVisit({ [field]: value })],
      });

      expect(visits.length + rejectedRows.length).toBe(1);
    })
  );
});
