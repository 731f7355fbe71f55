import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { Chip, ChipRow, useIsWide } from '@/components';
import { TrialBanner } from '@/components/data';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranchId } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { HomeScreen } from '../HomeScreen';
import { TwoPanes } from '../layout';
import { CollectedCard } from './CollectedCard';
import { FirstSteps } from './FirstSteps';
import { OwedCards } from './OwedCards';
import { TodaysLessons } from './TodaysLessons';
import { WaitingWork } from './WaitingWork';

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { today } = useNow();
  const read = useRead('getDashboard', { branchId: useBranchId() });

  // On a phone, the greeting and the bell fill the title's line.
  const scope = (
    <>
      <BranchFilter />
      {read.data && (
        <Chip
          icon="people-outline"
          label={t('common.students', { count: read.data.studentCount })}
          onPress={() => navigation.navigate('Students')}
        />
      )}
    </>
  );

  return (
    <HomeScreen
      read={read}
      subtitle={format.day(today)}
      action={isWide && scope}
      top={
        <>
          {!isWide && <ChipRow>{scope}</ChipRow>}
          <TrialBanner />
        </>
      }
    >
      {(dashboard) => {
        const collected = <CollectedCard dashboard={dashboard} />;
        const owed = <OwedCards dashboard={dashboard} />;
        return dashboard.firstSteps ? (
          <TwoPanes
            first={<FirstSteps taken={dashboard.firstSteps} />}
            second={
              <>
                {collected}
                {owed}
              </>
            }
          />
        ) : (
          <>
            <TwoPanes first={collected} second={owed} />
            <WaitingWork dashboard={dashboard} />
            <TodaysLessons dashboard={dashboard} />
          </>
        );
      }}
    </HomeScreen>
  );
}
