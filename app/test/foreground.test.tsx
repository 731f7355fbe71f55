import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { keepInStep } from '@/api/keepInStep';
import { useRead } from '@/api/useRead';
import { CodeStep } from '@/features/access/signIn/CodeStep';
import { serve } from './support/api';
import { accountOf, OnScreen, renderOnScreen, signInAs } from './support/render';

jest.useFakeTimers();

test('returning to the foreground refreshes the visible screen', async () => {
  const student = { name: 'Ada' };
  serve({ getStudent: () => student, getAccount: () => accountOf('owner') });
  await signInAs('owner');
  const unsubscribe = keepInStep();
  const { result } = renderHook(() => useRead('getStudent', { id: 'ada' }), { wrapper: OnScreen });
  await waitFor(() => expect(result.current.data).toEqual({ name: 'Ada' }));

  student.name = 'Ada Yılmaz';
  const onAppStateChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  act(() => onAppStateChange?.('active'));

  await waitFor(() => expect(result.current.data).toEqual({ name: 'Ada Yılmaz' }));
  unsubscribe();
});

test('the resend countdown includes the time during which timers were suspended', async () => {
  renderOnScreen(<CodeStep identifier="+905320000012" inviteCode="" onBack={jest.fn()} />);
  jest.setSystemTime(Date.now() + 20_000);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(screen.getByRole('button', { name: /\b9\b/ })).toBeDisabled();
});
