import {fireEvent, render, screen} from '@testing-library/react-native';

import {DeviceDatePicker} from './DeviceDatePicker';

jest.mock('react-native-date-picker', () => require('react-native').View);

function renderPicker(props) {
  render(<DeviceDatePicker value="2027-03-01" accessibilityLabel="Applied on" {...props} />);
  return screen.getByLabelText('Applied on');
}

test('shows the calendar date in local time', () => {
  expect(renderPicker().props.date).toEqual(new Date(2027, 2, 1, 12));
});

test('allows the whole of the first and last days', () => {
  const {props} = renderPicker({minimumDate: '2027-02-01', maximumDate: '2027-03-01'});

  expect(props.minimumDate).toEqual(new Date(2027, 1, 1));
  expect(props.maximumDate).toEqual(new Date(2027, 2, 1, 23, 59, 59, 999));
});

test('reports a local calendar date', () => {
  const onChange = jest.fn();

  fireEvent(renderPicker({onChange}), 'dateChange', new Date(2027, 2, 15, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2027-03-15');
});
