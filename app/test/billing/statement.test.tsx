import { screen } from '@testing-library/react-native';
import { StatementScreen } from '@/features/billing/plans/StatementScreen';
import type { ScreenProps } from '@/navigation/routes';
import { serve } from '../support/api';
import { renderOnScreen, signInAs } from '../support/render';
import { STUB_ID } from '../support/stubHandlers';

test.each([
  [5_000, 0, 'Balance'],
  [0, 5_000, 'In credit'],
  [5_000, 2_000, 'Net balance'],
  [2_000, 5_000, 'Net credit'],
])(
  '%i kuruş unpaid and %i of credit is labelled "%s"',
  async (unpaidKurus, creditKurus, expectedLabel) => {
    serve({
      getStudent: () => ({ id: STUB_ID, name: 'İpek Işık' }),
      getBalance: () => ({ unpaidKurus, creditKurus }),
      getStatement: () => ({ items: [], nextCursor: null }),
    });
    await signInAs('owner');
    const props = { route: { params: { studentId: STUB_ID } } } as ScreenProps<'Statement'>;

    renderOnScreen(<StatementScreen {...props} />);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  },
);
