import {object, string} from 'yup';
import {MAX_STATEMENT_LENGTH} from '../../api/limits';

/** The schema of a form with one required `text` field: an edited line or an instruction. */
export function createStatementSchema(t, requiredMessage) {
  return object({
    text: string()
      .trim()
      .required(requiredMessage)
      .max(MAX_STATEMENT_LENGTH, t('change.longText', {count: MAX_STATEMENT_LENGTH})),
  });
}
