import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Chip, ErrorNotice, FormTextField, Sheet, Text} from '../../components';
import {ROUTES} from '../../navigation/routes';
import {useRequestRevisionMutation} from '../../queries/draftReview';
import {spacing} from '../../theme';
import {createRandomId} from '../../utils/createRandomId';
import {createStatementSchema} from './createStatementSchema';

export function RevisionSheet({draftId, visible, onClose}) {
  const {t} = useTranslation('drafts');
  const navigation = useNavigation();
  const revision = useRequestRevisionMutation(draftId);
  const [idempotencyKey] = useState(createRandomId);
  const form = useFormik({
    initialValues: {text: ''},
    validationSchema: createStatementSchema(t, t('revision.required')),
    onSubmit: ({text}) =>
      revision.mutate({instruction: text, idempotencyKey}, {onSuccess: onClose}),
  });
  const {text} = form.values;
  const suggestions = Object.values(t('revision.suggestions', {returnObjects: true}));

  const handleClosed = () => {
    form.resetForm();
    if (revision.data) {
      navigation.replace(ROUTES.Drafting, {draftId: revision.data.id});
    }
  };

  return (
    <Sheet
      visible={visible}
      title={t('revision.title')}
      hasUnsavedEdits={form.dirty}
      // A sheet that closed before the response could not open the revision's progress.
      onClose={() => !revision.isPending && onClose()}
      onClosed={handleClosed}
      footer={
        <>
          <ErrorNotice error={revision.error} area="drafts" />
          <Button
            label={t('revision.submit')}
            loading={revision.isPending}
            onPress={() => form.submitForm()}
          />
        </>
      }>
      <Text color="textSecondary">{t('revision.message')}</Text>
      <FormTextField
        multiline
        form={form}
        name="text"
        label={t('revision.field')}
        placeholder={t('revision.placeholder')}
        hint={t('revision.hint')}
      />
      <View style={styles.suggestions}>
        {suggestions
          .filter(suggestion => !text.includes(suggestion))
          .map(suggestion => (
            <Chip
              key={suggestion}
              icon="plus"
              label={suggestion}
              onPress={() => form.setFieldValue('text', `${text} ${suggestion}`.trim())}
            />
          ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
