import {string} from 'yup';

const MAX_ANSWER_LENGTH = 1000;

/** The field has no `maxLength`, which would cut pasted text without notice. */
export function createAnswerSchema(t) {
  return string().trim().max(MAX_ANSWER_LENGTH, t('question.tooLong'));
}
