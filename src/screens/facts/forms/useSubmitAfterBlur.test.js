import {act, renderHook} from '@testing-library/react-native';
import {useSubmitAfterBlur} from './useSubmitAfterBlur';

function renderWithInput({isFocused}) {
  const form = {submitForm: jest.fn()};
  const input = {isFocused: () => isFocused, blur: jest.fn()};
  const {result} = renderHook(() => useSubmitAfterBlur(form));
  result.current.blurProps.registerInput('titles')(input);
  return {form, input, ...result.current};
}

test('submits at once when no input is focused', () => {
  const {form, submit} = renderWithInput({isFocused: false});

  act(submit);

  expect(form.submitForm).toHaveBeenCalledTimes(1);
});

test('submits only after the focused input has blurred', () => {
  const {form, input, submit, blurProps} = renderWithInput({isFocused: true});

  act(submit);
  expect(input.blur).toHaveBeenCalled();
  expect(form.submitForm).not.toHaveBeenCalled();
  act(blurProps.onBlur);

  expect(form.submitForm).toHaveBeenCalledTimes(1);
});

test('does not submit on a blur alone', () => {
  const {form, blurProps} = renderWithInput({isFocused: true});

  act(blurProps.onBlur);

  expect(form.submitForm).not.toHaveBeenCalled();
});
