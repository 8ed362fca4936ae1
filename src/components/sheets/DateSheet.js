import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../services/ServicesContext';
import {useTheme} from '../../theme';
import {getToday} from '../../utils/calendarDates';
import {Button} from '../buttons/Button';
import {ErrorNotice} from '../feedback/Notice';
import {Sheet} from './Sheet';

/**
 * Pick a calendar date, starting from `value` or today. `onConfirm(date)` does not close the
 * sheet. `renderDetail(date)` renders below the picker.
 */
export function DateSheet({
  title,
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  loading,
  error,
  renderDetail,
  onConfirm,
  onClear,
  onClosed,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const {isDark} = useTheme();
  const [pickedDate, setPickedDate] = useState(null);
  const date = pickedDate ?? value ?? getToday();

  const handleClosed = () => {
    setPickedDate(null);
    onClosed?.();
  };

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={confirmLabel ?? t('done')} loading={loading} onPress={() => onConfirm(date)} />
      {onClear ? (
        <Button variant="text" label={t('clearDate')} disabled={loading} onPress={onClear} />
      ) : null}
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClosed={handleClosed} {...sheetProps}>
      <DatePicker
        value={date}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        isDark={isDark}
        accessibilityLabel={title}
        onChange={setPickedDate}
      />
      {renderDetail?.(date)}
    </Sheet>
  );
}
