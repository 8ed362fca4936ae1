import {addDays, formatShortDate, getLocalTimestamp} from './calendarDates';

test('addDays keeps the calendar day across a clock change', () => {
  expect(addDays('2027-03-01', 14)).toBe('2027-03-15');
});

test('getLocalTimestamp returns the hour in the local time zone', () => {
  expect(getLocalTimestamp('2027-03-14', 9)).toBe(new Date(2027, 2, 14, 9).getTime());
});

test.each([
  ['2027-03-15', 'Mar 15'],
  ['2026-12-31', 'Dec 31'],
  ['2026-06-30', 'Jun 30, 2026'],
])('formatShortDate shows %s as "%s" in 2027', (date, expected) => {
  jest.setSystemTime(new Date(2027, 0, 10));

  expect(formatShortDate(date)).toBe(expected);
});
