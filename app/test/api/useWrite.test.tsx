import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useDisabledReason, useWrite } from '@/api/useWrite';
import { checkDraft, FormText, SubmitButton, useEndpointForm } from '@/components/form';
import { setOffline } from '@/store/connection';
import { refusal, serve } from '../support/api';
import { accountOf, OnScreen, renderOnScreen, signInAs } from '../support/render';

const ID = '8f0e5a0c-3c56-4d0b-9a51-0d6c1f6a7b11';
const ADA = { name: 'Ada', branchId: ID };

beforeEach(() => signInAs('owner'));

test('an idempotency key lasts until the write succeeds or conflicts', async () => {
  const outcomes = [refusal('unavailable'), {}, refusal('idempotency_conflict'), {}];
  const requests = serve({ createStudent: () => outcomes.shift() });
  const { result } = renderHook(() => useWrite('createStudent'));
  while (outcomes.length > 0) await act(() => result.current.send(ADA));

  const keys = requests.map(({ headers }) => headers['Idempotency-Key']);
  expect(keys[1]).toBe(keys[0]);
  expect(new Set(keys).size).toBe(3);
});

test('a double tap sends once and succeeds once', async () => {
  const requests = serve({ createStudent: () => ({ id: 'ada' }) });
  const { result } = renderHook(() => useWrite('createStudent'));
  const answers = await act(() =>
    Promise.all([result.current.send(ADA), result.current.send(ADA)]),
  );
  expect(answers).toEqual([{ id: 'ada' }, undefined]);
  expect(requests).toHaveLength(1);
});

describe('a write whose caller unmounts before the answer', () => {
  async function sendAndUnmount(response: object, options = {}) {
    serve({ createStudent: () => response, getAccount: () => accountOf('owner') });
    const { result, unmount } = renderHook(() => useWrite('createStudent', options));
    // Toasts need a mounted overlay provider.
    renderOnScreen(<></>);
    let pendingAnswer: Promise<unknown>;
    act(() => {
      pendingAnswer = result.current.send(ADA);
    });
    unmount();
    return act(() => pendingAnswer);
  }

  test('returns no answer, so that the caller closes nothing', async () => {
    expect(await sendAndUnmount({ id: 'ada' })).toBeUndefined();
  });

  test('shows its success as a toast', async () => {
    await sendAndUnmount({ id: 'ada' });
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('shows its refusal as a toast instead of passing it to onRefused', async () => {
    await sendAndUnmount(refusal('trial_ended'), { onRefused: jest.fn() });
    expect(screen.getByText('Trial ended — contact us')).toBeOnTheScreen();
  });

  test('still runs onSuccess', async () => {
    const onSuccess = jest.fn();
    await sendAndUnmount({ id: 'ada' }, { onSuccess });
    expect(onSuccess).toHaveBeenCalledTimes(1);
  });
});

test('an ended trial disables writes to the institution, and offline all but signing in', async () => {
  const account = accountOf('owner');
  for (const { institution } of account.memberships) institution.status = 'expired';
  serve({ createStudent: () => refusal('trial_ended'), getAccount: () => account });
  const { result } = renderHook(
    () => ({
      ...useWrite('createStudent'),
      ownAccount: useDisabledReason('updateAccount'),
      signIn: useDisabledReason('requestCode'),
    }),
    { wrapper: OnScreen },
  );
  await act(() => result.current.send(ADA));
  expect(screen.getByText('Trial ended — contact us')).toBeOnTheScreen();
  expect(result.current).toMatchObject({
    disabledReason: 'Trial ended — contact us',
    ownAccount: undefined,
  });

  act(() => setOffline(true));
  expect(result.current).toMatchObject({
    ownAccount: 'This needs a connection.',
    signIn: undefined,
  });
});

test('a form shows each refusal, keeps what was typed, and sends only valid input', async () => {
  const onSaved = jest.fn();
  function Form() {
    const form = useEndpointForm('createStudent', { values: { name: '', branchId: ID }, onSaved });
    return (
      <>
        <FormText form={form} name="name" label="Name" />
        <SubmitButton form={form} />
      </>
    );
  }
  const outcomes = [refusal('born_in_future', { field: 'birthDate' }), { id: 'ada' }];
  const requests = serve({ createStudent: () => outcomes.shift() });
  const save = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  renderOnScreen(<Form />);

  save();
  await screen.findByText('This field is required.');
  expect(requests).toHaveLength(0);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ada');
  save();
  await screen.findByText('A birth date cannot be in the future.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');

  save();
  await waitFor(() => expect(onSaved).toHaveBeenCalledWith({ id: 'ada' }, ADA));
  await waitFor(() => expect(screen.queryByText(/birth date/)).toBeNull());
});

test.each([
  ['1.500,50 TL', { input: { amountKurus: 150050 } }],
  ['1,500', { fields: { amountKurus: { code: 'ambiguous_amount' } } }],
  ['ten', { fields: { amountKurus: { code: 'invalid_amount' } } }],
  [' ', { fields: { amountKurus: { code: 'required' } } }],
])('a form reads the typed amount "%s"', (amountKurus, expected) => {
  const draft = { studentId: ID, type: 'hourly', firstDue: '2027-01-31', amountKurus };
  expect(checkDraft('createPlan', draft)).toMatchObject(expected);
});
