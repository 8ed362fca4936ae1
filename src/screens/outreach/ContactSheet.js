import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {MAX_NAME_LENGTH} from '../../api/limits';
import {
  Button,
  DateField,
  FormTextField,
  IconButton,
  SegmentedControl,
  Sheet,
  SwitchField,
} from '../../components';
import {getToday} from '../../utils/calendarDates';
import {getConnectionOptions} from './connections';

/** Mount it for each opening. Without `onDelete` it adds `contact` instead of editing it. */
export function ContactSheet({contact, onSave, onDelete, ...sheetProps}) {
  const {t} = useTranslation('outreach');
  const form = useFormik({
    initialValues: contact,
    validationSchema: object({
      name: string()
        .trim()
        .required(t('contacts.nameRequired'))
        .max(MAX_NAME_LENGTH, t('contacts.nameTooLong', {count: MAX_NAME_LENGTH})),
    }),
    onSubmit: values => onSave({...values, name: values.name.trim()}),
  });
  const bindField = name => ({
    value: form.values[name],
    onChange: value => form.setFieldValue(name, value),
  });

  return (
    <Sheet
      title={t(onDelete ? 'contacts.edit' : 'contacts.add')}
      hasUnsavedEdits={form.dirty}
      headerRight={
        onDelete ? (
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('contacts.delete')}
            onPress={onDelete}
          />
        ) : null
      }
      footer={<Button label={t('save')} onPress={() => form.submitForm()} />}
      {...sheetProps}>
      <FormTextField
        form={form}
        name="name"
        label={t('contacts.name')}
        autoFocus={!onDelete}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SegmentedControl
        label={t('connection')}
        options={getConnectionOptions(t)}
        {...bindField('connection')}
      />
      <DateField
        label={t('contacts.contactedOn')}
        maximumDate={getToday()}
        {...bindField('contactedOn')}
      />
      <SwitchField label={t('contacts.replied')} {...bindField('replied')} />
    </Sheet>
  );
}
