import { clock } from '../../src/services/clock';

test('returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T05:00:00Z') });

  expect(clock.getNow().toISOString()).toBe('2027-01-09T05:00:00.000Z');
});
