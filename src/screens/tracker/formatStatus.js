import {formatShortDate} from '../../utils/calendarDates';

export function formatStatus(t, {key, date, count}) {
  return t(`tracker:status.${key}`, {count, date: date && formatShortDate(date)});
}
