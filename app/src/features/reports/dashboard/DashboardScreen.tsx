import { useRead } from '@/api/useRead';
import { TrialBanner } from '@/components/data';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranchId } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { HomeScreen } from '../HomeScreen';
import { TwoPanes } from '../layout';
import { DashboardFigures } from './DashboardFigures';
import { FirstSteps } from './FirstSteps';
import { TodaysLessons } from './TodaysLessons';

export function DashboardScreen() {
  const format = useFormat();
  const { today } = useNow();
  const read = useRead('getDashboard', { branchId: useBranchId() });
  return (
    <HomeScreen
      read={read}
      subtitle={format.day(today)}
      action={<BranchFilter />}
      top={<TrialBanner />}
    >
      {(dashboard) => {
        const figures = <DashboardFigures dashboard={dashboard} />;
        return dashboard.firstSteps ? (
          <TwoPanes first={<FirstSteps taken={dashboard.firstSteps} />} second={figures} />
        ) : (
          <TwoPanes first={figures} second={<TodaysLessons dashboard={dashboard} />} />
        );
      }}
    </HomeScreen>
  );
}
