import dayjs from 'dayjs';
import {i18n} from '../locales';

// A partial date is 'YYYY' or 'YYYY-MM'. A missing month is never filled in.

/** Return `{year, month}` as numbers; `month` is 1 to 12, and an absent part is null. */
export function splitPartialDate(partialDate) {
  const [year = null, month = null] = partialDate ? partialDate.split('-').map(Number) : [];
  return {year, month};
}

export function joinPartialDate({year, month}) {
  if (!year) {
    return null;
  }
  return month ? `${year}-${String(month).padStart(2, '0')}` : String(year);
}

/** Return "Jul 2022", "2022", or an empty string for null. */
function formatPartialDate(partialDate) {
  const {month} = splitPartialDate(partialDate);
  return month ? dayjs(`${partialDate}-01`).format('MMM YYYY') : (partialDate ?? '');
}

/** Return "Jul 2022 – Jun 2025", a single date, or "Jul 2022 – Present" when `isCurrent`. */
export function formatPartialDateRange(startDate, endDate, isCurrent = false) {
  const start = formatPartialDate(startDate);
  const end = isCurrent ? i18n.t('present') : formatPartialDate(endDate);
  return start === end ? start : [start, end].filter(Boolean).join(' – ');
}
