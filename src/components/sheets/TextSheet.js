import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {Button} from '../buttons/Button';
import {ErrorNotice} from '../feedback/Notice';
import {TextField} from '../inputs/TextField';
import {CharacterCounter} from '../text/CharacterCounter';
import {Sheet} from './Sheet';

/**
 * Edit one text and save it through `mutation`, whose variables `getVariables(text)` returns.
 * `countCharacters` measures the text against `limit`.
 */
export function TextSheet({
  visible,
  title,
  initialText,
  limit,
  isRequired = false,
  countCharacters = text => text.length,
  mutation,
  getVariables,
  inputProps,
  onClose,
}) {
  const {t} = useTranslation();
  const validateText = text => {
    const excessCount = countCharacters(text.trim()) - limit;
    if (excessCount > 0) {
      return {text: t('textSheet.tooLong', {count: excessCount, limit})};
    }
    return isRequired && !text.trim() ? {text: t('textSheet.required')} : {};
  };
  // `text` is null until the first keystroke, so that a refetch never replaces typed text.
  const form = useFormik({
    initialValues: {text: null},
    validate: ({text}) => validateText(text ?? initialText),
    onSubmit: ({text}) =>
      text === null ? onClose() : mutation.mutate(getVariables(text.trim()), {onSuccess: onClose}),
  });
  const text = form.values.text ?? initialText;

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button label={t('save')} loading={mutation.isPending} onPress={() => form.submitForm()} />
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={title}
      footer={footer}
      headerRight={
        inputProps.multiline ? (
          <CharacterCounter count={countCharacters(text)} limit={limit} />
        ) : null
      }
      hasUnsavedEdits={text !== initialText}
      onClose={onClose}
      onClosed={() => {
        form.resetForm();
        mutation.reset();
      }}>
      <TextField
        hideLabel
        autoFocus
        label={title}
        value={text}
        error={form.errors.text}
        onChangeText={value => form.setFieldValue('text', value)}
        {...inputProps}
      />
    </Sheet>
  );
}
