import { fireEventAsync, screen } from '@testing-library/react-native';
import { StudentLeavingScreen } from '@/features/students/StudentLeavingScreen';
import type { ScreenProps } from '@/navigation/routes';
import { serve } from '../support/api';
import { renderOnScreen, signInAs } from '../support/render';
import { STUB_ID } from '../support/stubHandlers';

test.each([
  ['Keep', '₺1.000,00'],
  ['Void', '₺666,67'],
])('with "%s" for instalments not yet due, %s is still owed', async (choice, expectedSum) => {
  serve({
    getStudent: () => ({ id: STUB_ID, name: 'İpek Işık' }),
    previewLeaving: () => ({
      lessonsRemoved: 0,
      groupsLeft: [],
      plansEnded: 1,
      makeupsClosed: 0,
      arrearsKurus: 66_667,
      instalmentsNotDue: 1,
      instalmentsNotDueKurus: 33_333,
    }),
  });
  await signInAs('owner');
  const props = { route: { params: { studentId: STUB_ID } } } as ScreenProps<'StudentLeaving'>;
  renderOnScreen(<StudentLeavingScreen {...props} />);

  await fireEventAsync.press(await screen.findByRole('radio', { name: choice }));

  expect(screen.getByText(expectedSum)).toBeOnTheScreen();
});
