import { useRoute } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Modal } from 'react-native';
import { confirm, Sheet, Text, TextField, toast } from '@/components';
import { useOverlays } from '@/components/overlays/overlayStore';
import { renderOnScreen } from '../support/render';

const DISCARD_TITLE = 'Discard your changes?';
const onClose = jest.fn();
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

/** Android dispatches its back button to the topmost modal. */
const pressBack = () =>
  act(async () => screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose());

function RouteName() {
  return <Text>{useRoute().name}</Text>;
}

function renderSheet({ dirty }: { dirty: boolean }) {
  renderOnScreen(
    <Sheet dirty={dirty} title="Collect" onClose={onClose}>
      <RouteName />
    </Sheet>,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  useOverlays.setState(useOverlays.getInitialState());
});

describe('a sheet without changes', () => {
  beforeEach(() => renderSheet({ dirty: false }));

  test('keeps the navigation context of its screen', () => {
    expect(screen.getByText('Tested')).toBeOnTheScreen();
  });

  test('dismisses the keyboard when it opens', () => {
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('closes on the back button', async () => {
    await pressBack();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('the back button on a sheet with changes', () => {
  beforeEach(async () => {
    renderSheet({ dirty: true });
    await pressBack();
  });

  test('opens a confirmation dialog inside the modal of the sheet', () => {
    const [sheet] = screen.UNSAFE_getAllByType(Modal);
    expect(within(sheet).getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test('closes only the dialog when pressed again', async () => {
    await pressBack();
    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes the sheet after confirmation', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });
});

test('a confirmation that another replaces resolves to false', async () => {
  renderOnScreen(<RouteName />);
  const results = [];
  act(() => {
    results.push(confirm({ title: 'Void it?', confirmLabel: 'Void' }));
    results.push(confirm({ title: 'Remove it?', confirmLabel: 'Remove' }));
  });
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
  expect(await Promise.all(results)).toEqual([false, true]);
});

describe('the screen reader', () => {
  const announcement = AccessibilityInfo.announceForAccessibilityWithOptions;

  test('announces a toast', () => {
    toast('Saved');
    expect(announcement).toHaveBeenCalledWith('Saved', { queue: true });
  });

  test('announces a field error', () => {
    renderOnScreen(<TextField label="Name" value="" error="Enter a name." onChange={jest.fn()} />);
    expect(announcement).toHaveBeenCalledWith('Enter a name.', { queue: true });
  });
});
