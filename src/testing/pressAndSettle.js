import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTimers} from './renderScreen';

/** Press a control, then wait for a request, a sheet that it closes, and what follows that. */
export async function pressAndSettle(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTimers();
  await advanceTimers();
  await advanceTimers();
}
