import errors from './en/errors.json';
import {getErrorMessage, i18n} from '.';

afterEach(() => jest.restoreAllMocks());

test("finds an error code in an area's file", () => {
  i18n.addResource('en', 'store', 'errors.sample_code', 'Sample text');

  expect(getErrorMessage({code: 'sample_code'})).toBe('Sample text');
});

test("prefers the given area's text to the general one", () => {
  i18n.addResource('en', 'store', 'errors.timeout', 'Store text');

  expect(getErrorMessage({code: 'timeout'}, 'store')).toBe('Store text');
});

test('never shows the message of an unknown error', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(errors.unknown);
});

test('forms plurals without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const labels = [1, 2].map(count => i18n.t('credits', {count}));

  expect(labels).toEqual(['1 credit', '2 credits']);
});

test.each(['{{value}}', '$t(cancel)', '$& <b>', '__proto__'])(
  'keeps the user text %s literal',
  label => {
    expect(i18n.t('fieldValue', {label, value: 'May'})).toBe(`${label}, May`);
  },
);
