import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {addDays, getLocalTimestamp, getToday} from '../../utils/calendarDates';

/** Return the local calendar date, updated at midnight and when the app resumes. */
export function useToday() {
  const [today, setToday] = useState(getToday);
  useEffect(() => {
    const updateToday = () => setToday(getToday());
    const timer = setTimeout(updateToday, getLocalTimestamp(addDays(today, 1), 0) - Date.now());
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [today]);
  return today;
}
