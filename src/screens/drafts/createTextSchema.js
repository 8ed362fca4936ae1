import {object, string} from 'yup';

const MAX_TEXT_LENGTH = 1000;

/** The schema of a form with one required `text` field: an edited line or an instruction. */
export function createTextSchema(t, requiredMessage) {
  return object({
    text: string()
      .trim()
      .required(requiredMessage)
      .max(MAX_TEXT_LENGTH, t('change.longText', {count: MAX_TEXT_LENGTH})),
  });
}
