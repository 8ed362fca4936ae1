import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../sheets/OptionSheet';
import {PickerField} from './PickerField';

/** `options` is `[{value, label, description?}]`. */
export function SelectField({label, options, value, onChange, placeholder, ...props}) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={options.find(option => option.value === value)?.label}
        placeholder={placeholder ?? t('choose')}
        icon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
        {...props}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
