import { act, fireEvent, screen } from '@testing-library/react-native';
import { confirm, Sheet } from '@/components';
import { pickFile } from '@/platform/pickDocument';
import { renderOnScreen } from '../support/render';

jest.unmock('@/platform/modalDismissal');
jest.mock('expo-file-system', () => jest.requireActual('../documents/phoneDisk'));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///cache/contract.pdf' }] }),
}));
jest.mock('expo-image-manipulator', () => ({}));
jest.useFakeTimers();

const createSheet = (title: string) => (
  <Sheet key={title} title={title} onClose={jest.fn()}>
    {null}
  </Sheet>
);
const finishDismissal = () => act(() => jest.advanceTimersByTimeAsync(1_000));

beforeEach(finishDismissal);

test('a sheet is presented immediately if no dismissal is in progress', () => {
  renderOnScreen(createSheet('Collect'));
  expect(screen.getByText('Collect')).toBeOnTheScreen();
});

test('a sheet that replaces another is presented after the dismissal', async () => {
  renderOnScreen(createSheet('Make-up'));
  screen.rerender(createSheet('Close make-up'));
  expect(screen.queryByText('Close make-up')).toBeNull();

  await finishDismissal();
  expect(screen.getByText('Close make-up')).toBeOnTheScreen();
});

test('a sheet that follows the document picker is presented after the dismissal', async () => {
  await pickFile();
  renderOnScreen(createSheet('Upload'));
  expect(screen.queryByText('Upload')).toBeNull();

  await finishDismissal();
  expect(screen.getByText('Upload')).toBeOnTheScreen();
});

test('confirm resolves after its dialog is dismissed', async () => {
  const onResult = jest.fn();
  renderOnScreen(createSheet('Collect'));
  act(() => void confirm({ title: 'Void it?', confirmLabel: 'Void' }).then(onResult));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Void' })));
  expect(onResult).not.toHaveBeenCalled();

  await finishDismissal();
  expect(onResult).toHaveBeenCalledWith(true);
});
