import {TextField} from './TextField';

/** A TextField bound to the field `name` of `form`, the result of formik's useFormik. */
export function FormTextField({form, name, ...props}) {
  const {value, error, touched} = form.getFieldMeta(name);
  return (
    <TextField
      value={value ?? ''}
      error={touched ? error : undefined}
      onChangeText={text => form.setFieldValue(name, text)}
      onBlur={() => form.setFieldTouched(name)}
      {...props}
    />
  );
}
