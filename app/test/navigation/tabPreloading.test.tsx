import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { StudentsScreen } from '@/features/students/StudentsScreen';
import { serve } from '../support/api';
import { accountOf, signInAs } from '../support/render';
import { createStubHandlers } from '../support/stubHandlers';

jest.mock('expo-file-system', () => jest.requireActual('../documents/phoneDisk'));
jest.useFakeTimers();

/** Starts the app on the dashboard, waits until the Students tab is mounted, and returns its request spy. */
async function launchAndWaitForPreload() {
  const listStudents = jest.fn(() => ({ items: [], nextCursor: null, total: 0 }));
  serve({ ...createStubHandlers('empty'), getAccount: () => accountOf('owner'), listStudents });
  await signInAs('owner');
  render(<App />);
  await waitFor(() => screen.UNSAFE_getByType(StudentsScreen));
  return listStudents;
}

test('a preloaded tab sends no request', async () => {
  const listStudents = await launchAndWaitForPreload();
  expect(listStudents).not.toHaveBeenCalled();
});

test('a preloaded tab sends its request once it is focused', async () => {
  const listStudents = await launchAndWaitForPreload();
  fireEvent.press(screen.getByLabelText('Students'));
  await screen.findByText('Add your first student');
  expect(listStudents).toHaveBeenCalledTimes(1);
});
