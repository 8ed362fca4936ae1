import {useFormik} from 'formik';
import {useSaveFactsMutation} from '../../../queries/facts';

/** Return the `form` and `mutation` props of a FormSheet that saves `buildUpdate(values)`. */
export function useFactForm({initialValues, validationSchema, buildUpdate, onSaved}) {
  const mutation = useSaveFactsMutation();
  const form = useFormik({
    initialValues,
    validationSchema,
    onSubmit: values => mutation.mutate(buildUpdate(values), {onSuccess: () => onSaved()}),
  });
  return {form, mutation};
}
