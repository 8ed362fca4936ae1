import {useTranslation} from 'react-i18next';
import {Button, Sheet, TagInput} from '../../components';
import {MAX_NAME_LENGTH, MAX_TARGET_COUNT} from '../facts/forms/schemas';

export function TargetsSheet({targets, onChange, ...sheetProps}) {
  const {t} = useTranslation('searches');
  return (
    <Sheet
      title={t('targets.title')}
      footer={<Button label={t('done')} onPress={sheetProps.onClose} />}
      {...sheetProps}>
      {['titles', 'cities'].map(name => (
        <TagInput
          key={name}
          maxCount={MAX_TARGET_COUNT}
          maxLength={MAX_NAME_LENGTH}
          label={t(`targets.${name}.label`)}
          placeholder={t(`targets.${name}.placeholder`)}
          suggestions={t(`targets.${name}.suggestions`, {returnObjects: true})}
          values={targets[name]}
          onChange={values => onChange({...targets, [name]: values})}
        />
      ))}
    </Sheet>
  );
}
