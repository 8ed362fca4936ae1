import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Modal} from 'react-native';
import {advanceTimers, renderScreen} from '../../testing/renderScreen';
import {Button} from '../buttons/Button';
import {Sheet} from './Sheet';

async function renderOpenSheet(props) {
  const SheetOwner = () => {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <Sheet title="Edit" visible={isVisible} onClose={() => setIsVisible(false)} {...props} />
    );
  };
  const context = renderScreen(SheetOwner);
  await advanceTimers();
  return context;
}

async function pressAndroidBack() {
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await advanceTimers();
}

test('the Android back button closes the sheet and then calls onClosed', async () => {
  const onClosed = jest.fn();
  await renderOpenSheet({onClosed});

  await pressAndroidBack();

  expect(screen.queryByText('Edit')).toBeNull();
  expect(onClosed).toHaveBeenCalledTimes(1);
});

test('a sheet with unsaved edits asks before it closes', async () => {
  await renderOpenSheet({hasUnsavedEdits: true});

  await pressAndroidBack();

  expect(screen.getByRole('button', {name: 'Keep editing'})).toBeOnTheScreen();
});

test('Discard closes a sheet with unsaved edits', async () => {
  const {user} = await renderOpenSheet({hasUnsavedEdits: true});
  await user.press(screen.getByRole('button', {name: 'Close'}));

  await user.press(screen.getByRole('button', {name: 'Discard'}));
  await advanceTimers();

  expect(screen.queryByText('Edit')).toBeNull();
});

test('a closing sheet ignores taps', async () => {
  const onPress = jest.fn();
  await renderOpenSheet({footer: <Button label="Save" onPress={onPress} />});
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await advanceTimers();

  expect(onPress).not.toHaveBeenCalled();
});
