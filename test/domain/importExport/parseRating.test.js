import { parseRating } from '../../../src/domain/importExport/parseRating';

test.each([
  '4',
  '4.0',
  '4,0',
  '４',
  '4/5',
  '4点',
  '星4',
  '★4',
  '★★★★',
  '★★★★☆',
  '☆☆☆☆',
  '⭐️⭐️⭐️⭐️',
])('reads %s as 4', (text) => {
  expect(parseRating(text)).toBe(4);
});

test.each(['', '-', 'なし'])('reads "%s" as no rating', (text) => {
  expect(parseRating(text)).toBeNull();
});

test.each(['3.5', '4/10', '☆☆☆☆☆', 'good'])('cannot read %s', (text) => {
  expect(parseRating(text)).toBeNaN();
});
