import { RememberedCardPayment } from '@/features/payments/card/AwaitingCardPayment';
import { useMembership } from '@/store/session';
import { HomeScreen } from '../HomeScreen';
import { ChildSwitcher } from './ChildSwitcher';
import { NoChildren } from './NoChildren';
import { Overview } from './Overview';
import { useChosenChild } from './useChosenChild';

export function ParentHomeScreen() {
  const { institution } = useMembership();
  const { home, child } = useChosenChild();
  return (
    <HomeScreen
      read={home}
      subtitle={institution.name}
      top={
        <>
          <ChildSwitcher namesOnlyChild />
          <RememberedCardPayment />
        </>
      }
    >
      {({ children }) => {
        const chosen = children.find(({ id }) => id === child?.id);
        return chosen ? <Overview student={chosen} /> : <NoChildren />;
      }}
    </HomeScreen>
  );
}
