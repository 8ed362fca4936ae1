import {useFormik} from 'formik';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {MAX_NAME_LENGTH} from '../../api/limits';
import {Button, ErrorNotice, FormTextField, Sheet} from '../../components';
import {useUpdatePostingMutation} from '../../queries/postings';

export function PostingDetailsSheet({visible, posting, onClose}) {
  const {t} = useTranslation('postings');
  const update = useUpdatePostingMutation(posting.id);
  const companyRef = useRef(null);
  const form = useFormik({
    initialValues: {title: posting.title, company: posting.company},
    enableReinitialize: true,
    validationSchema: object({
      title: string().trim().required(t('details.titleRequired')),
      company: string().trim().required(t('details.companyRequired')),
    }),
    onSubmit: values => update.mutate(values, {onSuccess: onClose}),
  });
  const fieldProps = {form, autoCapitalize: 'words', maxLength: MAX_NAME_LENGTH};

  const handleClosed = () => {
    form.resetForm();
    update.reset();
  };

  const footer = (
    <>
      <ErrorNotice error={update.error} area="postings" />
      <Button label={t('save')} loading={update.isPending} onPress={form.submitForm} />
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={t('details.title')}
      footer={footer}
      hasUnsavedEdits={form.dirty}
      onClose={onClose}
      onClosed={handleClosed}>
      <FormTextField
        {...fieldProps}
        name="title"
        label={t('details.titleLabel')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => companyRef.current.focus()}
      />
      <FormTextField
        {...fieldProps}
        ref={companyRef}
        name="company"
        label={t('details.companyLabel')}
        hint={t('details.hint')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
}
