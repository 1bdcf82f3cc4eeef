import { findPhotoDate } from '../../../src/domain/photos/findPhotoDate';
import { NOW } from '../../support/fixtures';

const YESTERDAY_IN_JAPAN = '2027-01-08T14:59:00.000Z';
const TODAY_IN_JAPAN = '2027-01-08T15:00:00.000Z';

test.each([
  ['the first dated photo from another day', [null, YESTERDAY_IN_JAPAN], YESTERDAY_IN_JAPAN],
  ["nothing when a photo is from the visit's day", [YESTERDAY_IN_JAPAN, TODAY_IN_JAPAN], null],
  ['nothing for a future date', ['2027-01-10T05:00:00.000Z'], null],
  ['nothing without a date', [undefined], null],
])('offers %s', (_, dates, expectedDate) => {
  const draft = { visitedAt: NOW, photos: dates.map((takenAt) => ({ takenAt })) };

  expect(findPhotoDate(draft, new Date(NOW))).toBe(expectedDate);
});
