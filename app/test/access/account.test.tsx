import { screen } from '@testing-library/react-native';
import { NameSheet } from '@/features/access/account/NameSheet';
import { SignInScreen } from '@/features/access/signIn/SignInScreen';
import { queueMarks } from '@/features/lessons/attendance/markQueue';
import { endSession, startSession } from '@/store/session';
import { ada, lessonNumber } from '../lessons/fixtures';
import { accountOf, renderOnScreen, signInAs } from '../support/render';

jest.useFakeTimers();

test('the name form of an account without a name starts with the membership’s personName', async () => {
  const account = accountOf('parent');
  account.user.name = null;
  account.memberships[0].personName = 'Pınar Tunç';
  await startSession('token', account, null);

  renderOnScreen(<NameSheet onClose={jest.fn()} />);

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Pınar Tunç');
});

test('the sign-in screen reports the marks that an expired sign-in left unsent', async () => {
  await signInAs('teacher');
  queueMarks(lessonNumber(1), [ada], 'present');
  await endSession();

  renderOnScreen(<SignInScreen route={{}} />);

  expect(await screen.findByText('1 mark is waiting to be sent')).toBeOnTheScreen();
});
