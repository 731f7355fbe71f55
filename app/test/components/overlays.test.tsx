import { useRoute } from '@react-navigation/native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { confirm, Sheet, Text } from '@/components';
import { renderOnScreen } from '../support/render';

/** Android sends its back button to the modal in front. */
const pressBack = () =>
  act(async () => screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose());

function RouteName() {
  return <Text>{useRoute().name}</Text>;
}

test('a sheet keeps its screen’s navigation, and the back button closes it', async () => {
  const onClose = jest.fn();
  renderOnScreen(
    <Sheet title="Collect" onClose={onClose}>
      <RouteName />
    </Sheet>,
  );
  expect(screen.getByText('Tested')).toBeOnTheScreen();
  await pressBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet with typed text asks first, from within its own window', async () => {
  const onClose = jest.fn();
  renderOnScreen(
    <Sheet dirty title="Collect" onClose={onClose}>
      <RouteName />
    </Sheet>,
  );
  await pressBack();
  const [sheet] = screen.UNSAFE_getAllByType(Modal);
  expect(within(sheet).getByText('Discard your changes?')).toBeOnTheScreen();

  await pressBack();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();

  await pressBack();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Discard' })));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a question that another replaces counts as declined', async () => {
  renderOnScreen(<RouteName />);
  const answers = [];
  act(() => {
    answers.push(confirm({ title: 'Void it?', confirmLabel: 'Void' }));
    answers.push(confirm({ title: 'Remove it?', confirmLabel: 'Remove' }));
  });
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  expect(await Promise.all(answers)).toEqual([false, true]);
});
