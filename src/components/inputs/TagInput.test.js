import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {renderScreen} from '../../testing/renderScreen';
import {TagInput} from './TagInput';

/** Type `text` into a list that holds Seattle, and return the resulting values. */
async function typeTag(text, {maxCount, ...typeOptions} = {}) {
  let latestValues;
  const CityForm = () => {
    const [values, setValues] = useState(['Seattle']);
    latestValues = values;
    return <TagInput label="Cities" values={values} maxCount={maxCount} onChange={setValues} />;
  };
  const {user} = renderScreen(CityForm);
  await user.type(screen.getByLabelText('Cities'), text, typeOptions);
  return latestValues;
}

test('includes text that is still in the field', async () => {
  expect(await typeTag(' New  York ', {skipBlur: true})).toEqual(['Seattle', 'New York']);
});

test('turns submitted text into a chip', async () => {
  await typeTag('Boston', {submitEditing: true});

  expect(screen.getByRole('button', {name: 'Remove Boston'})).toBeOnTheScreen();
});

test('ignores a tag that differs only in case', async () => {
  expect(await typeTag('seattle')).toEqual(['Seattle']);
});

test('adds nothing beyond maxCount', async () => {
  expect(await typeTag('Boston', {maxCount: 1})).toEqual(['Seattle']);
});
