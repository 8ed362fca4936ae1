import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_NAME_LENGTH, MAX_TARGET_COUNT} from '../../../api/limits';
import {FormTextField, TagInput} from '../../../components';
import {spacing} from '../../../theme';

export const getTargetValues = ({school, targetTitles, targetCities}) => ({
  school,
  targetTitles,
  targetCities,
});

export function TargetFields({form}) {
  const {t} = useTranslation('facts');
  return (
    <View style={styles.fields}>
      <FormTextField
        form={form}
        name="school"
        label={t('targets.school')}
        hint={t('targets.schoolHint')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      {['targetTitles', 'targetCities'].map(name => (
        <TagInput
          key={name}
          label={t(`targets.${name}.label`)}
          placeholder={t(`targets.${name}.placeholder`)}
          suggestions={t(`targets.${name}.suggestions`, {returnObjects: true})}
          values={form.values[name]}
          maxCount={MAX_TARGET_COUNT}
          maxLength={MAX_NAME_LENGTH}
          onChange={values => form.setFieldValue(name, values)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.lg},
});
