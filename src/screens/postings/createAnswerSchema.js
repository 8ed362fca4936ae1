import {string} from 'yup';
import {MAX_STATEMENT_LENGTH} from '../../api/limits';

/** The field has no `maxLength`, which would cut pasted text without notice. */
export function createAnswerSchema(t) {
  return string().trim().max(MAX_STATEMENT_LENGTH, t('question.tooLong'));
}
