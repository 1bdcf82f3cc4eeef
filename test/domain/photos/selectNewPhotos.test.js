import { selectNewPhotos } from '../../../src/domain/photos/selectNewPhotos';

const VISIT = { id: 'a', photos: [{ id: 'p' }] };

test('selects the photos of a visit that has none', () => {
  expect(selectNewPhotos([VISIT], [])).toEqual([{ id: 'p', visitId: 'a' }]);
});

test('skips a visit that has a photo', () => {
  expect(selectNewPhotos([VISIT], [{ id: 'q', visitId: 'a' }])).toEqual([]);
});

test('skips a photo id that another visit uses', () => {
  expect(selectNewPhotos([VISIT], [{ id: 'p', visitId: 'b' }])).toEqual([]);
});

test('reads only the first record of a repeated visit id', () => {
  expect(selectNewPhotos([{ id: 'a', photos: [] }, VISIT], [])).toEqual([]);
});
