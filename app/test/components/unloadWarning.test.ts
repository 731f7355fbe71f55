import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useUnloadWarning } from '@/platform/unloadWarning';

const browserWindow = new EventTarget();
const isUnloadPrevented = () =>
  !browserWindow.dispatchEvent(new Event('beforeunload', { cancelable: true }));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'web');
  window.addEventListener = browserWindow.addEventListener.bind(browserWindow);
  window.removeEventListener = browserWindow.removeEventListener.bind(browserWindow);
});

test('a browser asks before it unloads a dirty form', () => {
  renderHook(useUnloadWarning, { initialProps: true });

  expect(isUnloadPrevented()).toBe(true);
});

test('a browser stops asking once the form is saved', () => {
  const { rerender } = renderHook(useUnloadWarning, { initialProps: true });

  rerender(false);

  expect(isUnloadPrevented()).toBe(false);
});
