import dayjs from 'dayjs';
import {StyleSheet} from 'react-native';
import DatePicker from 'react-native-date-picker';

/** An inline date wheel. `value` and the limits are calendar dates in the form YYYY-MM-DD. */
export function DeviceDatePicker({
  value,
  onChange,
  minimumDate,
  maximumDate,
  isDark,
  accessibilityLabel,
}) {
  return (
    <DatePicker
      mode="date"
      date={dayjs(value).hour(12).toDate()}
      minimumDate={minimumDate ? dayjs(minimumDate).toDate() : undefined}
      maximumDate={maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined}
      onDateChange={date => onChange(dayjs(date).format('YYYY-MM-DD'))}
      theme={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
