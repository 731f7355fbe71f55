import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { PlanEditorScreen } from '@/features/billing/plans/editor/PlanEditorScreen';
import type { ScreenProps } from '@/navigation/routes';
import { refusal, serve } from '../support/api';
import { renderOnScreen, signInAs } from '../support/render';

const studentId = '00000000-0000-4000-8000-000000000001';
const groupId = '00000000-0000-4000-8000-000000000002';
const pageOf = (...items: object[]) => ({ items, nextCursor: null });

async function openEditor(params: object, handlers: Parameters<typeof serve>[0]) {
  const requests = serve({
    getStudent: () => ({ id: studentId, name: 'İpek Işık' }),
    listGroups: () => pageOf({ id: groupId, name: 'Koro' }),
    listPlans: () => pageOf(),
    previewPlan: () => ({ charges: [] }),
    ...handlers,
  });
  await signInAs('owner');
  const goBack = jest.fn();
  const props = { route: { params: { studentId, ...params } }, navigation: { goBack } };
  renderOnScreen(<PlanEditorScreen {...(props as unknown as ScreenProps<'PlanEditor'>)} />);
  await screen.findByText('İpek Işık');
  return { goBack, sent: () => requests.find(({ name }) => name === 'createPlan')?.input };
}

test('after joining a group it opens on that group’s monthly fee, and a refusal keeps what was typed', async () => {
  const { sent, goBack } = await openEditor(
    { groupId },
    { createPlan: () => refusal('plan_needs_membership', { field: 'groupId' }) },
  );
  await fireEventAsync.changeText(screen.getByLabelText('Monthly fee'), '2.000');
  await fireEventAsync.changeText(screen.getByLabelText('First month (optional)'), '750,5');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save plan' }));

  await screen.findByText('The student is not in this group. Add them to it first.');
  expect(sent()).toMatchObject({
    type: 'monthly',
    groupId,
    amountKurus: 200_000,
    firstMonthKurus: 75_050,
  });
  expect(screen.getByLabelText('Monthly fee').props.value).toBe('2.000');
  expect(goBack).not.toHaveBeenCalled();
});

test('a second private plan leaves planned lessons with the first, and sends no other type’s fields', async () => {
  const piano = { id: 'piano', type: 'hourly', label: 'Piano', groupId: null, live: true };
  const { sent, goBack } = await openEditor(
    {},
    { listPlans: () => pageOf(piano), createPlan: () => ({}) },
  );
  await screen.findByRole('combobox', { name: 'Current plan: Piano' });
  await fireEventAsync.changeText(screen.getByLabelText('Price per hour'), '850');
  expect(screen.getByText('₺637,50')).toBeTruthy();
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save plan' }));

  await waitFor(() => expect(goBack).toHaveBeenCalled());
  expect(sent()).toMatchObject({ amountKurus: 85_000, otherPlan: 'keeps_lessons' });
  expect(sent()).not.toHaveProperty('packageSize');
});
