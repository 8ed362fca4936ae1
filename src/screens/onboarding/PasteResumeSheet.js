import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import * as yup from 'yup';
import {MAX_PASTED_TEXT_LENGTH} from '../../api/limits';
import {Button, FormTextField, Notice, Sheet} from '../../components';
import {getErrorMessage, i18n} from '../../locales';
import {usePasteResumeMutation} from '../../queries/facts';
import {useServices} from '../../services/ServicesContext';
import {createTextSchema} from '../facts/forms/schemas';

const pasteSchema = yup.object({
  text: createTextSchema(MAX_PASTED_TEXT_LENGTH).required(i18n.t('onboarding:paste.required')),
});

/** `onImported(result)` runs after the sheet has closed. */
export function PasteResumeSheet({visible, onClose, onImported}) {
  const {t} = useTranslation('onboarding');
  const {clipboard} = useServices();
  const mutation = usePasteResumeMutation();
  const form = useFormik({
    initialValues: {text: ''},
    validationSchema: pasteSchema,
    onSubmit: ({text}) => mutation.mutate(text, {onSuccess: () => onClose()}),
  });

  const pasteFromClipboard = async () => {
    const text = await clipboard.getText().catch(() => '');
    form.setFieldTouched('text', true, false);
    form.setFieldValue('text', text ?? '');
  };
  const handleClosed = () => {
    form.resetForm();
    mutation.reset();
    if (mutation.isSuccess) {
      onImported(mutation.data);
    }
  };

  const errorMessage =
    mutation.error?.code === 'no_jobs_found'
      ? t('paste.noJobs')
      : getErrorMessage(mutation.error, 'onboarding');
  const footer = (
    <>
      {mutation.error ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label={t('paste.submit')}
        loading={mutation.isPending}
        onPress={() => form.submitForm()}
      />
    </>
  );
  const clipboardButton = form.values.text ? null : (
    <Button
      compact
      variant="text"
      icon="content-paste"
      label={t('paste.paste')}
      accessibilityLabel={t('paste.fromClipboard')}
      onPress={pasteFromClipboard}
    />
  );

  return (
    <Sheet
      visible={visible}
      title={t('paste.title')}
      headerRight={clipboardButton}
      footer={footer}
      hasUnsavedEdits={form.dirty}
      onClose={onClose}
      onClosed={handleClosed}>
      <FormTextField
        multiline
        hideLabel
        form={form}
        name="text"
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        autoCorrect={false}
        inputStyle={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 220},
});
