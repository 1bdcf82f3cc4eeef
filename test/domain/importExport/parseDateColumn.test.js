import { parseDateColumn } from '../../../src/domain/importExport/parseDateColumn';

test.each([
  '2024-03-01',
  '2024/3/1',
  '2024.3.1',
  '20240301',
  '2024年3月1日(金)',
  '2024年3月1日 金曜日',
  '２０２４年３月１日（金）',
  '令和6年3月1日',
  'R6.3.1',
  'Mar 1, 2024',
  'Friday, March 1st, 2024',
  '1 March 2024',
  '1-Mar-24',
  '45352',
])('reads %s as the start of 1 March 2024 in Japan', (text) => {
  expect(parseDateColumn([text])).toEqual([{ instant: '2024-02-29T15:00:00.000Z' }]);
});

test.each([
  '2024/3/1 19:30',
  '2024-03-01T19:30:00',
  '2024年3月1日(金) 19時30分',
  '2024年3月1日 午後7時半',
  'Mar 1, 2024 at 7:30 PM',
  '2024-03-01T10:30:00.000Z',
  '2024-03-01T19:30:00+09:00',
  '2024-03-01T02:30:00-08:00',
  'Fri, 01 Mar 2024 10:30:00 GMT',
  'Fri Mar 01 2024 19:30:00 GMT+0900 (Japan Standard Time)',
  '45352.8125',
  '1709289000',
  '1709289000000',
])('reads %s as 19:30 on 1 March 2024 in Japan', (text) => {
  expect(parseDateColumn([text])).toEqual([{ instant: '2024-03-01T10:30:00.000Z' }]);
});

test.each([
  ['2024/3/1 12:05 AM', '2024-02-29T15:05:00.000Z'],
  ['2024/3/1 12:05 PM', '2024-03-01T03:05:00.000Z'],
])('reads the twelfth hour of %s', (text, instant) => {
  expect(parseDateColumn([text])).toEqual([{ instant }]);
});

test.each([
  '2023-02-29',
  '2024-02-30T00:00:00.000Z',
  '2024/13/1',
  '2024/3/1 25:00',
  '2024/3/1-3',
  '2024/3/1 10:00-11:00',
  '2024/3/1, 2024/3/2',
  '3月1日',
  '2024年3月',
  '2024',
  'yesterday',
])('reports %s as invalid', (text) => {
  expect(parseDateColumn([text])).toEqual([{ errorCode: 'invalid_date' }]);
});

test.each(['03/04/2024', '24/03/01'])('reports %s alone as ambiguous', (text) => {
  expect(parseDateColumn([text])).toEqual([{ errorCode: 'ambiguous_date' }]);
});

test('reads a date that is the same in either order', () => {
  expect(parseDateColumn(['03/03/2024'])).toEqual([{ instant: '2024-03-02T15:00:00.000Z' }]);
});

test.each([
  ['13/04/2024', '2024-04-02T15:00:00.000Z'],
  ['04/13/2024', '2024-03-03T15:00:00.000Z'],
])('takes the order of 03/04/2024 from %s in its column', (otherText, instant) => {
  expect(parseDateColumn(['03/04/2024', otherText])[0]).toEqual({ instant });
});

test('does not take an order from a column that uses both', () => {
  expect(parseDateColumn(['03/04/2024', '13/04/2024', '04/13/2024'])).toEqual([
    { errorCode: 'ambiguous_date' },
    { instant: '2024-04-12T15:00:00.000Z' },
    { instant: '2024-04-12T15:00:00.000Z' },
  ]);
});
