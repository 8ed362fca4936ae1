import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatLongDate} from '../../utils/calendarDates';
import {DateSheet} from '../sheets/DateSheet';
import {PickerField} from './PickerField';

/** `value` is 'YYYY-MM-DD' or null. With `clearable`, the sheet can set it to null. */
export function DateField({
  label,
  value,
  onChange,
  placeholder,
  minimumDate,
  maximumDate,
  clearable = false,
  ...props
}) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const selectDate = date => {
    onChange(date);
    setIsSheetVisible(false);
  };

  return (
    <>
      <PickerField
        label={label}
        valueText={value && formatLongDate(value)}
        placeholder={placeholder ?? t('chooseDate')}
        icon="calendar-outline"
        onPress={() => setIsSheetVisible(true)}
        {...props}
      />
      <DateSheet
        visible={isSheetVisible}
        title={label}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={selectDate}
        onClear={clearable && value ? () => selectDate(null) : undefined}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
