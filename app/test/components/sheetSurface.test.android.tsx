import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { TextField } from '@/components';
import { space } from '@/constants/theme';
import { SheetSurface } from '@/platform/SheetSurface';
import {
  emitKeyboardShow,
  emitLayout,
  KEYBOARD_HEIGHT,
  SCREEN_HEIGHT,
} from '../support/nativeEvents';

// Unlike the other tests, these run the real bottom sheet on Reanimated's JavaScript runtime.
jest.unmock('@gorhom/bottom-sheet');
jest.unmock('react-native-reanimated');
jest.mock('react-native', () =>
  // Reanimated traverses the plain objects that a worklet captures, and would load every export.
  Object.create(jest.requireActual('react-native'), { findNodeHandle: { value: () => 1 } }),
);
jest.useFakeTimers();

const HANDLE_HEIGHT = 24;
const CONTENT_HEIGHT = 300;

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1_000));

const findHostsWithProp = (prop: string) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.props[prop]);

/** Returns the distance from the top of the sheet to the bottom of the screen. */
function getSheetExtent(): number {
  const [sheet] = findHostsWithProp('jestAnimatedStyle');
  const [{ translateY }] = getAnimatedStyle(sheet).transform as [{ translateY: number }];
  return SCREEN_HEIGHT - translateY;
}

async function renderSheet(contentHeight: number): Promise<void> {
  render(
    <SheetSurface>
      <TextField label="Note" value="" onChange={jest.fn()} />
    </SheetSurface>,
  );
  const [container, handle] = findHostsWithProp('onLayout');
  await emitLayout(container, SCREEN_HEIGHT);
  await emitLayout(handle, HANDLE_HEIGHT);
  fireEvent(screen.getByLabelText('Note'), 'contentSizeChange', 390, contentHeight);
  await finishAnimations();
}

test('a sheet opens to the height of its content', async () => {
  await renderSheet(CONTENT_HEIGHT);
  expect(getSheetExtent()).toBe(HANDLE_HEIGHT + CONTENT_HEIGHT);
});

test('a sheet with tall content stays below the top of the screen', async () => {
  await renderSheet(2 * SCREEN_HEIGHT);
  expect(getSheetExtent()).toBe(SCREEN_HEIGHT - space.section);
});

test('a sheet moves above the keyboard when its input is focused', async () => {
  await renderSheet(CONTENT_HEIGHT);
  fireEvent(screen.getByLabelText('Note'), 'focus', { nativeEvent: { target: 1 } });
  await emitKeyboardShow();
  await finishAnimations();
  expect(getSheetExtent()).toBe(HANDLE_HEIGHT + CONTENT_HEIGHT + KEYBOARD_HEIGHT);
});
