import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, Hint, IconButton, Sheet} from '../../../components';

/** A sheet for a formik `form` that saves through `mutation`. */
export function FormSheet({form, mutation, saveLabel, deleteLabel, onDelete, ...sheetProps}) {
  const {t} = useTranslation('facts');
  const deleteButton = onDelete ? (
    <IconButton icon="trash-can-outline" color="error" label={deleteLabel} onPress={onDelete} />
  ) : null;
  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid ? (
        <Hint icon="alert-circle" color="error">
          {t('validation.summary')}
        </Hint>
      ) : null}
      <ErrorNotice error={mutation.error} area="facts" />
      <Button
        label={saveLabel ?? t('save')}
        loading={mutation.isPending}
        onPress={() => form.submitForm()}
      />
    </>
  );
  return (
    <Sheet
      hasUnsavedEdits={form.dirty}
      headerRight={deleteButton}
      footer={footer}
      {...sheetProps}
    />
  );
}
