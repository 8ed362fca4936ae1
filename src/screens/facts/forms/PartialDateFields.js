import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormTextField, SelectField} from '../../../components';
import {spacing} from '../../../theme';

const MONTH_OPTIONS = Array.from({length: 12}, (_, index) => ({
  value: index + 1,
  label: dayjs().date(1).month(index).format('MMMM'),
}));

/** Edit the fields `<prefix>Month` and `<prefix>Year` of `form`. The month is optional. */
export function PartialDateFields({form, prefix}) {
  const {t} = useTranslation('facts');
  const monthName = `${prefix}Month`;
  return (
    <View style={styles.row}>
      <SelectField
        label={t(`entry.${monthName}`)}
        options={[{value: null, label: t('entry.noMonth')}, ...MONTH_OPTIONS]}
        value={form.values[monthName]}
        onChange={month => form.setFieldValue(monthName, month)}
        style={styles.field}
      />
      <FormTextField
        form={form}
        name={`${prefix}Year`}
        label={t(`entry.${prefix}Year`)}
        placeholder={t('entry.yearPlaceholder')}
        inputMode="numeric"
        maxLength={4}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  field: {flex: 1},
});
