import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { OverlayProvider, Screen, Text, toast } from '@/components';
import {
  emitKeyboardShow,
  emitLayout,
  KEYBOARD_HEIGHT,
  SCREEN_HEIGHT,
} from '../support/nativeEvents';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const FORM = <Screen title="New student" footer={<Text>Save</Text>} />;

async function renderWithInsets(element: ReactElement): Promise<void> {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
  await emitLayout(screen.root, SCREEN_HEIGHT);
}

/** Sums `property` over the host views that enclose `text`. */
function sumAncestorPadding(text: string, property: 'paddingTop' | 'paddingBottom'): number {
  let total = 0;
  for (let node = screen.getByText(text); node; node = node.parent) {
    if (typeof node.type === 'string')
      total += StyleSheet.flatten(node.props.style)?.[property] ?? 0;
  }
  return total;
}

test('the title is below the status bar', async () => {
  await renderWithInsets(FORM);
  expect(sumAncestorPadding('New student', 'paddingTop')).toBeGreaterThan(INSETS.top);
});

test('the footer is above the home indicator', async () => {
  await renderWithInsets(FORM);
  expect(sumAncestorPadding('Save', 'paddingBottom')).toBe(INSETS.bottom);
});

test('the footer is directly above an open keyboard', async () => {
  await renderWithInsets(FORM);
  await emitKeyboardShow();
  expect(sumAncestorPadding('Save', 'paddingBottom')).toBe(KEYBOARD_HEIGHT);
});

test('a toast is above an open keyboard', async () => {
  toast('Saved');
  await renderWithInsets(<OverlayProvider>{null}</OverlayProvider>);
  await emitKeyboardShow();
  expect(sumAncestorPadding('Saved', 'paddingBottom')).toBe(KEYBOARD_HEIGHT);
});
