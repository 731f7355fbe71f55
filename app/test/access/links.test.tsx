import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { App } from '@/App';
import { serve } from '../support/api';
import { accountOf, signInAs } from '../support/render';

jest.useFakeTimers();

/** The link comes later than React Navigation would wait by itself. */
function startColdAt(url: string) {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 250, url)));
  render(<App />);
}

test.each(['kursiva://invite/7KQ4M2XD', 'https://app.example.com/invite/7KQ4M2XD'])(
  '%s fills in the invite code, which is sent on signing in',
  async (url) => {
    const requests = serve({
      requestCode: () => ({ sentTo: '+905320000012' }),
      verifyCode: () => ({
        ...accountOf('teacher'),
        token: 'fresh',
        joinedMembershipId: 'teacher',
      }),
    });
    startColdAt(url);
    expect(await screen.findByLabelText('Invite code (if you have one)')).toHaveDisplayValue(
      '7KQ4M2XD',
    );

    fireEvent.changeText(screen.getByLabelText('E-mail or mobile number'), '0532 000 00 12');
    fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
    fireEvent.changeText(await screen.findByLabelText('One-time code'), '123456');
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    await screen.findByLabelText('Account');
    expect(requests.at(-1)?.input).toEqual({
      identifier: '+905320000012',
      code: '123456',
      inviteCode: '7KQ4M2XD',
    });
    expect(await SecureStore.getItemAsync('kursiva.token')).toBe('fresh');
  },
);

test('an invitation’s link opens above the home of someone who is signed in', async () => {
  await signInAs('teacher');
  startColdAt('kursiva://invite/7KQ4M2XD');
  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('7KQ4M2XD');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText(/^Hello/)).toBeOnTheScreen();
});
