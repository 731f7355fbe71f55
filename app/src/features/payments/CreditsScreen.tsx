import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { skip } from '@/api/useRead';
import { Screen, Segmented } from '@/components';
import { PagedList } from '@/components/data';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranchId } from '@/features/institution/useBranches';
import type { ScreenProps } from '@/navigation/routes';
import { CreditBalance } from './CreditBalance';
import { PayBackRow } from './PayBackRow';

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>) {
  const { t } = useTranslation();
  const branchId = useBranchId();
  const [view, setView] = useState<'held' | 'paidBack'>('held');
  const credits = usePagedRead('listCredits', view === 'held' ? { branchId } : skip);
  const payBacks = usePagedRead('listPayBacks', view === 'paidBack' ? { branchId } : skip);

  const header = (
    <Segmented<typeof view>
      label={t('payments.credit.title')}
      options={[
        { value: 'held', label: t('payments.credit.held') },
        { value: 'paidBack', label: t('payments.payBack.list') },
      ]}
      value={view}
      onChange={setView}
    />
  );

  // The rows are keyed, so that a recycled one cannot hand its open sheet to another student.
  return (
    <Screen
      back
      flush
      scroll={false}
      title={t('payments.credit.title')}
      subtitle={t('payments.credit.subtitle')}
      filter={<BranchFilter />}
    >
      {view === 'held' ? (
        <PagedList
          read={credits}
          header={header}
          keyOf={(credit) => credit.studentId}
          renderItem={(credit) => (
            <CreditBalance
              key={credit.studentId}
              named
              credit={credit}
              onPress={() => navigation.navigate('Statement', { studentId: credit.studentId })}
            />
          )}
          empty={{
            icon: 'wallet-outline',
            text: t('payments.credit.empty'),
            detail: t('payments.credit.emptyDetail'),
          }}
        />
      ) : (
        <PagedList
          read={payBacks}
          header={header}
          keyOf={(payBack) => payBack.id}
          renderItem={(payBack) => <PayBackRow key={payBack.id} payBack={payBack} />}
          empty={{ icon: 'return-up-back', text: t('payments.payBack.empty') }}
        />
      )}
    </Screen>
  );
}
