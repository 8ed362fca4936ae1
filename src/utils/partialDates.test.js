import {formatPartialDateRange, joinPartialDate, splitPartialDate} from './partialDates';

test.each(['2022', '2022-07', null])('splitting and joining %s returns it unchanged', date => {
  expect(joinPartialDate(splitPartialDate(date))).toBe(date);
});

test.each([
  ['2022-07', '2025-06', false, 'Jul 2022 – Jun 2025'],
  ['2019', '2022', false, '2019 – 2022'],
  ['2022', '2022', false, '2022'],
  ['2022-07', null, true, 'Jul 2022 – Present'],
  [null, '2027', false, '2027'],
  [null, null, false, ''],
])('formats %s to %s with isCurrent=%s as "%s"', (startDate, endDate, isCurrent, expected) => {
  expect(formatPartialDateRange(startDate, endDate, isCurrent)).toBe(expected);
});
