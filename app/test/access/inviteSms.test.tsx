import { screen } from '@testing-library/react-native';
import { InviteSmsNotice } from '@/features/access/invitations/InviteSmsNotice';
import { serve } from '../support/api';
import { renderOnScreen, signInAs } from '../support/render';

jest.useFakeTimers();

test('an invitation shows a warning once its queued SMS fails', async () => {
  const phone = '+905320000012';
  serve({
    listSms: jest
      .fn()
      .mockReturnValueOnce({ items: [{ phone, status: 'queued' }] })
      .mockReturnValue({ items: [{ phone, status: 'failed' }] }),
  });
  await signInAs('owner');

  renderOnScreen(<InviteSmsNotice phone={phone} />);

  expect(await screen.findByText(/The SMS could not be sent/)).toBeOnTheScreen();
});
