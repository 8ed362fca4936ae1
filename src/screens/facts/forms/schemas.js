import * as yup from 'yup';
import {MAX_LINK_COUNT, MAX_NAME_LENGTH, MAX_STATEMENT_LENGTH} from '../../../api/limits';
import {i18n} from '../../../locales';

const YEAR_PATTERN = /^(19|20)\d\d$/;

const getMessage = (key, values) => i18n.t(`facts:validation.${key}`, values);

export const createTextSchema = max =>
  yup
    .string()
    .trim()
    .max(max, ({value}) => getMessage('tooLong', {max, length: value.length}));

const nameSchema = createTextSchema(MAX_NAME_LENGTH);
const yearSchema = yup
  .string()
  .trim()
  .matches(YEAR_PATTERN, {message: getMessage('year'), excludeEmptyString: true});

export const factSchema = yup.object({
  text: createTextSchema(MAX_STATEMENT_LENGTH).required(getMessage('factRequired')),
});

export const splitLinks = text =>
  text
    .split('\n')
    .map(link => link.trim())
    .filter(Boolean);

export const contactSchema = yup.object({
  fullName: nameSchema.required(getMessage('nameRequired')),
  email: nameSchema.email(getMessage('email')),
  phone: nameSchema,
  city: nameSchema,
  links: yup
    .string()
    .test('limits', getMessage('links', {count: MAX_LINK_COUNT, max: MAX_NAME_LENGTH}), text => {
      const links = splitLinks(text ?? '');
      return links.length <= MAX_LINK_COUNT && links.every(link => link.length <= MAX_NAME_LENGTH);
    }),
});

export const targetsSchema = yup.object({school: nameSchema});

function isEndBeforeStart({startYear, startMonth, endYear, endMonth}) {
  if (startYear === endYear) {
    return Boolean(startMonth && endMonth) && endMonth < startMonth;
  }
  return endYear < startYear;
}

export const entrySchema = yup.object({
  organization: nameSchema.test(
    'heading',
    getMessage('headingRequired'),
    (organization, {parent}) => Boolean(organization || parent.role),
  ),
  role: nameSchema,
  location: nameSchema,
  startYear: yearSchema.test('required', getMessage('startRequired'), (year, {parent}) =>
    Boolean(year || !(parent.startMonth || parent.isCurrent)),
  ),
  endYear: yup.string().when('isCurrent', {
    is: false,
    then: () =>
      yearSchema
        // The server reads a start date without an end date as current.
        .test('required', getMessage('endRequired'), (year, {parent}) =>
          Boolean(year || !(parent.endMonth || parent.startYear)),
        )
        .test(
          'order',
          getMessage('dateOrder'),
          (year, {parent}) =>
            !YEAR_PATTERN.test(year) ||
            !YEAR_PATTERN.test(parent.startYear) ||
            !isEndBeforeStart(parent),
        ),
  }),
});
