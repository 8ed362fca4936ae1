import dayjs from 'dayjs';

// A calendar date is a 'YYYY-MM-DD' string. dayjs parses it as local midnight, whereas
// `new Date(string)` parses it as UTC and shows the previous day west of Greenwich.
const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const NEARBY_MONTH_COUNT = 4;

export function getToday() {
  return dayjs().format(CALENDAR_DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Return the epoch milliseconds of `hour` o'clock local time on `date`. */
export function getLocalTimestamp(date, hour) {
  return dayjs(date).hour(hour).valueOf();
}

/** Return "Mar 15", with the year unless the date is in the current year or close to today. */
export function formatShortDate(date) {
  const day = dayjs(date);
  const isYearEvident =
    day.isSame(dayjs(), 'year') || Math.abs(day.diff(dayjs(), 'month')) < NEARBY_MONTH_COUNT;
  return day.format(isYearEvident ? 'MMM D' : 'MMM D, YYYY');
}

/** Return "March 15, 2027". */
export function formatLongDate(date) {
  return dayjs(date).format('MMMM D, YYYY');
}
