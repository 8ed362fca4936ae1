import {fireEvent, render, screen} from '@testing-library/react-native';
import {Keyboard, ScrollView, View} from 'react-native';
import {FocusArea, FormScrollView} from './FormScrollView';

const FULL_HEIGHT = 700;
const HEIGHT_ABOVE_KEYBOARD = 300;

function resizeViewport(height) {
  fireEvent(screen.getByTestId('form'), 'layout', {nativeEvent: {layout: {height}}});
}

function renderForm({top, height}) {
  View.prototype.measureLayout.mockImplementation((_parent, onMeasured) =>
    onMeasured(0, top, 320, height),
  );
  render(
    <FormScrollView testID="form">
      <FocusArea testID="field" />
    </FormScrollView>,
  );
  resizeViewport(FULL_HEIGHT);
}

afterEach(() => jest.clearAllMocks());

test.each([
  ['the bottom of a covered field', {top: 500, height: 70}, 282],
  ['the top of a field that is taller than the viewport', {top: 500, height: 400}, 492],
  ['the same position for a visible field', {top: 100, height: 70}, 0],
])('the opening keyboard scrolls to %s', (_description, frame, expectedOffset) => {
  renderForm(frame);
  fireEvent(screen.getByTestId('field'), 'focus');

  resizeViewport(HEIGHT_ABOVE_KEYBOARD);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: expectedOffset});
});

test('a field that gains the focus under an open keyboard is revealed', () => {
  renderForm({top: 500, height: 70});
  resizeViewport(HEIGHT_ABOVE_KEYBOARD);
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  fireEvent(screen.getByTestId('field'), 'focus');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 282});
});

test('a resize does not scroll to a field that lost the focus', () => {
  renderForm({top: 500, height: 70});
  fireEvent(screen.getByTestId('field'), 'focus');
  fireEvent(screen.getByTestId('field'), 'blur');

  resizeViewport(HEIGHT_ABOVE_KEYBOARD);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
