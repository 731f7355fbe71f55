import { getStateFromPath, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { OverlayProvider } from '@/components';
import { CardPaymentScreen } from '@/features/payments/card/CardPaymentScreen';
import { CardResultScreen } from '@/features/payments/card/CardResultScreen';
import { linkingFor } from '@/navigation/linking';
import type { StackRoutes } from '@/navigation/routes';
import { serve } from '../support/api';
import { signInAs } from '../support/render';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
// Spares loading every other screen, with the native modules that they need.
jest.mock('@/navigation/screens', () => ({ CardResult: () => null }));
const browser = jest.mocked(openAuthSessionAsync);

const chargeId = '11111111-1111-4111-8111-111111111111';
const url = 'https://kursiva.example/api/gateway/institution/pay/ORDER';
const started = {
  paymentId: 'p1',
  url,
  amountKurus: 50_000,
  chargeIds: [chargeId],
  createdAt: '2027-01-04T09:00:00+03:00',
};
const owed = { amountKurus: 50_000, paidKurus: 0, status: 'overdue' };
const charge = {
  ...owed,
  id: chargeId,
  studentId: 'ipek',
  studentName: 'İpek Işık',
  dueDate: '2027-01-03',
  origin: { kind: 'one_off', description: 'Kitap' },
};

const Stack = createNativeStackNavigator<StackRoutes>();

/** Taps "Pay", and waits until the bank's page has been asked for. */
async function pay() {
  const payment = {
    ...started,
    status: 'initiated',
    parts: [{ studentName: 'İpek Işık', creditKurus: 0 }],
  };
  const awaiting = [];
  const requests = serve({
    getCardOptions: () => ({ cardSetUp: true, payerFields: [], awaiting }),
    listCollections: () => ({
      items: [{ ...owed, charge, chargeIds: [chargeId] }],
      nextCursor: null,
    }),
    startCardPayment: () => awaiting.push(started) && started,
    getPayment: () => payment,
  });
  await signInAs('parent');
  render(
    <NavigationContainer>
      <OverlayProvider>
        <Stack.Navigator>
          <Stack.Screen name="CardPayment" component={CardPaymentScreen} />
          <Stack.Screen name="CardResult" component={CardResultScreen} />
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Pay ₺500,00' }));
  await waitFor(() => expect(browser).toHaveBeenCalled());
  return { payment, requests };
}

let leaveBrowser;
beforeEach(() => {
  browser.mockReset().mockImplementation(() => new Promise((resolve) => (leaveBrowser = resolve)));
});

test.each([
  ['succeeded', 'cancel', 'Success'],
  ['failed', 'success', 'Failed'],
])('a payment that %s shows so, though the browser says %s', async (status, type, verdict) => {
  const { payment, requests } = await pay();
  expect(browser).toHaveBeenCalledWith(
    url,
    'kursiva://pay/p1',
    expect.objectContaining({ showInRecents: true }),
  );
  expect(requests.find(({ name }) => name === 'startCardPayment')?.input).toEqual({
    chargeIds: [chargeId],
    expectedKurus: 50_000,
    returnTo: 'app',
  });

  payment.status = status;
  await act(async () => leaveBrowser({ type }));

  expect(await screen.findByText(verdict)).toBeOnTheScreen();
  expect(browser).toHaveBeenCalledTimes(1);
});

test('after a return without confirmation, the app polls until the server knows', async () => {
  const { payment } = await pay();
  await act(async () =>
    leaveBrowser({ type: 'success', url: 'kursiva://pay/p1?status=succeeded' }),
  );
  expect(await screen.findByText('Awaiting confirmation')).toBeOnTheScreen();
  payment.status = 'succeeded';
  expect(await screen.findByText('Success')).toBeOnTheScreen();
});

test('if no browser opens, the app says so and offers the page again', async () => {
  browser.mockRejectedValueOnce(new Error('No matching activity'));
  await pay();
  expect(await screen.findByText('The browser could not be opened.')).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('button', { name: 'Open the 3D Secure page' }));
  await waitFor(() => expect(browser).toHaveBeenCalledTimes(2));
});

test('the return link opens the result in an app that was closed meanwhile, with a way home', () => {
  expect(getStateFromPath('pay/p1', linkingFor('parent').config)?.routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'CardResult', params: { paymentId: 'p1' } },
  ]);
});
