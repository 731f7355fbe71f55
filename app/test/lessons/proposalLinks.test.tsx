import { fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { serve, type Handlers } from '../support/api';
import { accountOf, signInAs } from '../support/render';
import { createStubHandlers, STUB_DATE, STUB_ID } from '../support/stubHandlers';

jest.useFakeTimers();

/** Returns a getter for the input of the latest `listMakeupPool` request. */
async function launchApp(role: 'owner' | 'teacher', handlers: Handlers = {}) {
  const stubHandlers = createStubHandlers('full');
  const requests = serve({
    ...stubHandlers,
    getAccount: () => accountOf(role),
    // The dashboard shows no notices until the first steps are complete.
    getDashboard: (request) => ({
      ...(stubHandlers.getDashboard?.(request) as object),
      firstSteps: null,
    }),
    ...handlers,
  });
  await signInAs(role);
  render(<App />);
  return () => requests.findLast(({ name }) => name === 'listMakeupPool')?.input;
}

const pressButton = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

test('the dashboard’s proposal notice opens the pool filtered to proposals', async () => {
  const getPoolInput = await launchApp('owner');
  await pressButton(/await your approval/);
  await waitFor(() => expect(getPoolInput()).toEqual({ status: 'open', proposedOnly: 'true' }));
});

test('pressing the filter chip shows the whole pool', async () => {
  const getPoolInput = await launchApp('owner');
  await pressButton(/await your approval/);
  await pressButton('Awaiting approval');
  await waitFor(() => expect(getPoolInput()).toEqual({ status: 'open' }));
});

test.each([
  ['makeup_proposed', 'owner'],
  ['makeup_declined', 'teacher'],
] as const)('a %s notification opens the pool filtered to its lesson', async (kind, role) => {
  const start = `${STUB_DATE}T10:00:00+03:00`;
  const notification = {
    id: STUB_ID,
    kind,
    count: 1,
    subjectName: 'Gitar B',
    lessonId: STUB_ID,
    start,
    createdAt: start,
    amountKurus: null,
  };
  const getPoolInput = await launchApp(role, {
    listNotifications: () => ({ items: [notification], nextCursor: null, unreadCount: 1 }),
  });

  await pressButton(/^Notifications/);
  await pressButton(/Gitar B/);

  await waitFor(() => expect(getPoolInput()).toEqual({ status: 'open', lessonId: STUB_ID }));
});
