import {useTranslation} from 'react-i18next';
import {MAX_NAME_LENGTH, MAX_TARGET_COUNT} from '../../api/limits';
import {Button, Sheet, TagInput} from '../../components';

const TEXT_KEYS = {titles: 'facts:targets.targetTitles', cities: 'facts:targets.targetCities'};

export function TargetsSheet({targets, onChange, ...sheetProps}) {
  const {t} = useTranslation('searches');
  return (
    <Sheet
      title={t('targets.title')}
      footer={<Button label={t('done')} onPress={sheetProps.onClose} />}
      {...sheetProps}>
      {Object.entries(TEXT_KEYS).map(([name, textKey]) => (
        <TagInput
          key={name}
          maxCount={MAX_TARGET_COUNT}
          maxLength={MAX_NAME_LENGTH}
          label={t(`${textKey}.label`)}
          placeholder={t(`${textKey}.placeholder`)}
          suggestions={t(`${textKey}.suggestions`, {returnObjects: true})}
          values={targets[name]}
          onChange={values => onChange({...targets, [name]: values})}
        />
      ))}
    </Sheet>
  );
}
