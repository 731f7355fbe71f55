import { lastMonths } from '@kursiva/core/rules/reportPeriod';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { ChipRow, Screen, Skeleton, useIsWide } from '@/components';
import { Loaded } from '@/components/data';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranchId } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import { useShowsBack } from '@/navigation/useShowsBack';
import { useNow } from '@/store/clock';
import { TwoPanes } from '../layout';
import { AttendanceRate } from './AttendanceRate';
import { ExportButton } from './ExportButton';
import { ListExports } from './ListExports';
import { MoneyCard } from './MoneyCard';
import { PeriodFilter, type PeriodChoice } from './PeriodFilter';
import { TeacherBars } from './TeacherBars';

export function ReportsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const { today } = useNow();
  const [period, setPeriod] = useState<PeriodChoice>({
    name: 'sixMonths',
    ...lastMonths(6, today),
  });
  const filter = { from: period.from, to: period.to, branchId: useBranchId() };
  const read = useRead('getReport', filter);
  const exportButton = (
    <ExportButton
      endpoint="exportReport"
      filter={filter}
      label={t('reports.export')}
      small={isWide}
    />
  );

  return (
    <Screen
      back={useShowsBack()}
      title={t('reports.title')}
      subtitle={format.monthRange(period.from, period.to)}
      actions={isWide && exportButton}
      footer={!isWide && exportButton}
      fullWidth={isWide}
      onRefresh={read.refresh}
      refreshing={read.refreshing}
    >
      <ChipRow>
        <BranchFilter />
        <PeriodFilter chosen={period} onChange={setPeriod} />
      </ChipRow>
      <Loaded read={read} skeleton={<Skeleton rows={3} height={180} />}>
        {(report) => (
          <TwoPanes
            first={
              <>
                <MoneyCard report={report} />
                <AttendanceRate attendance={report.attendance} />
              </>
            }
            second={
              <>
                <TeacherBars teachers={report.teachers} />
                <ListExports filter={filter} />
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
