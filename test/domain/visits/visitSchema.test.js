import { getVisitErrors } from '../../../src/domain/visits/visitSchema';
import { NOW } from '../../support/fixtures';

function getErrors(fields) {
  return getVisitErrors({ visitedAt: NOW, rating: 1, comment: '', ...fields }, new Date(NOW));
}

test.each([
  ['the current instant', {}],
  ['a date decades ago', { visitedAt: '1996-08-02T03:00:00.000Z' }],
  ['five stars', { rating: 5 }],
  ['500 emoji', { comment: '🌸'.repeat(500) }],
])('accepts %s', (_, fields) => {
  expect(getErrors(fields)).toEqual({});
});

test.each([
  ['visitedAt', '2027-01-09T05:00:00.001Z', 'future_date'],
  ['visitedAt', '2023-02-29T00:00:00.000Z', 'invalid_date'],
  ['visitedAt', '2024-03-01T07:30:00.000+09:00', 'invalid_date'],
  ['rating', null, 'invalid_rating'],
  ['rating', 0, 'invalid_rating'],
  ['rating', 6, 'invalid_rating'],
  ['rating', 4.5, 'invalid_rating'],
  ['comment', 'a\0b', 'invalid_comment'],
])('rejects %s %j with %s', (field, value, code) => {
  expect(getErrors({ [field]: value })).toEqual({ [field]: code });
});

test('rejects a comment of 501 code points', () => {
  expect(getErrors({ comment: 'あ'.repeat(501) })).toEqual({ comment: 'comment_too_long' });
});
