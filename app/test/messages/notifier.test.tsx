import { act, screen, waitFor } from '@testing-library/react-native';
import { NotificationsScreen } from '@/features/messages/NotificationsScreen';
import type { Notifier } from '@/features/messages/notifier';
import { useNotifier } from '@/features/messages/useNotifier';
import { endSession } from '@/store/session';
import { serve } from '../support/api';
import { renderOnScreen, signInAs } from '../support/render';

const notification = (kind: string) => ({
  id: kind,
  kind,
  count: 1,
  subjectName: 'İpek Işık',
  start: '2027-01-08T17:00:00+03:00',
  createdAt: '2027-01-04T09:00:00+03:00',
  amountKurus: null,
  read: false,
});

function Inbox({ notifier }: { notifier?: Notifier }) {
  useNotifier(notifier);
  return <NotificationsScreen />;
}

async function openInbox(notifier?: Notifier) {
  const items = [notification('lesson_cancelled')];
  serve({ listNotifications: () => ({ items, nextCursor: null, unreadCount: items.length }) });
  await signInAs('parent');
  renderOnScreen(<Inbox notifier={notifier} />);
  await screen.findByText('1 unread');
  return items;
}

test('a pushed message is shown and refreshes the list, until the user signs out', async () => {
  const stop = jest.fn();
  const onMessage = jest.fn().mockReturnValue(stop);
  const items = await openInbox({ register: async () => 'granted', onMessage });

  items.unshift(notification('makeup_booked'));
  await act(async () => onMessage.mock.calls[0][0]({ title: 'Telafi', body: 'Cuma 17:00' }));

  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
  expect(screen.getByText('Telafi: Cuma 17:00')).toBeOnTheScreen();
  await act(endSession);
  await waitFor(() => expect(stop).toHaveBeenCalledTimes(1));
});

test.each<[string, Notifier['register'] | undefined]>([
  ['permission is denied', async () => 'denied'],
  ['registering fails', () => Promise.reject(new Error('No push service'))],
  ['no notifier is handed in', undefined],
])('the list works when %s', async (_, register) => {
  const onMessage = jest.fn();
  await openInbox(register && { register, onMessage });
  expect(await screen.findByText('Lesson cancelled')).toBeOnTheScreen();
  expect(onMessage).not.toHaveBeenCalled();
});
