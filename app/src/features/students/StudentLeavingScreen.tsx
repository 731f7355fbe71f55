import type { LeavingSummary } from '@kursiva/core/contract/students';
import { formatMoney } from '@kursiva/core/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { skip, useRead } from '@/api/useRead';
import { useWrite } from '@/api/useWrite';
import {
  Button,
  confirm,
  Field,
  Notice,
  Screen,
  SectionHeader,
  Segmented,
  toast,
} from '@/components';
import { Loaded } from '@/components/data';
import type { ScreenProps } from '@/navigation/routes';
import { forgetReadsWhere } from '@/store/readCache';
import { LeavingSummaryCard } from './LeavingSummaryCard';

const INSTALMENT_CHOICES = ['keep', 'void'] as const;

/** Deleting a student first makes them leave, so both start from the same preview. */
export function StudentLeavingScreen({ route, navigation }: ScreenProps<'StudentLeaving'>) {
  const { studentId: id, erase } = route.params;
  const { t } = useTranslation();
  const texts = erase ? 'students.deleting' : 'students.leaving';
  const name = useRead('getStudent', { id }).data?.name;
  const preview = useRead('previewLeaving', { id }, { persist: false });
  const documents = usePagedRead('listDocuments', erase ? { id } : skip, {
    all: true,
    persist: false,
  }).data?.items.length;
  const { send, ...state } = useWrite(erase ? 'deleteStudent' : 'letStudentLeave', {
    // Any answer saved on this device may hold the erased name.
    onSuccess: erase ? () => forgetReadsWhere(() => true) : undefined,
  });
  const [instalmentsNotDue, setInstalmentsNotDue] = useState<'keep' | 'void'>('keep');

  const getOwedKurus = ({ arrearsKurus, instalmentsNotDueKurus }: LeavingSummary) =>
    arrearsKurus + (instalmentsNotDue === 'keep' ? instalmentsNotDueKurus : 0);

  const confirmErasure = (summary: LeavingSummary) =>
    confirm({
      title: t('students.deleting.question'),
      message: t('students.deleting.numbers', {
        lessons: summary.lessonsRemoved,
        owed: formatMoney(getOwedKurus(summary)),
      }),
      confirmLabel: t('common.delete'),
      danger: true,
    });

  async function carryOut() {
    if (!preview.data || (erase && !(await confirmErasure(preview.data)))) return;
    if (!(await send({ id, instalmentsNotDue }))) return;
    toast(t(`${texts}.done`));
    if (!erase) return navigation.goBack();
    navigation.navigate('Students');
  }

  return (
    <Screen
      back
      title={t(`${texts}.title`)}
      subtitle={name}
      footer={
        preview.data && (
          <Button variant="destructive" label={t(`${texts}.title`)} onPress={carryOut} {...state} />
        )
      }
    >
      <Notice
        tone={erase ? 'danger' : 'info'}
        title={t(`${texts}.notice`)}
        text={t(`${texts}.noticeDetail`)}
      />
      <SectionHeader title={t('students.leaving.whatHappens')} />
      <Loaded read={preview}>
        {(summary) => (
          <>
            <LeavingSummaryCard
              summary={summary}
              owedKurus={getOwedKurus(summary)}
              documents={documents}
            />
            {summary.instalmentsNotDue > 0 && (
              <Field
                label={t('students.leaving.instalments', {
                  count: summary.instalmentsNotDue,
                  amount: formatMoney(summary.instalmentsNotDueKurus),
                })}
                hint={t(`students.leaving.${instalmentsNotDue}Hint`)}
              >
                <Segmented
                  label={t('students.leaving.instalmentChoice')}
                  options={INSTALMENT_CHOICES.map((value) => ({
                    value,
                    label: t(`students.leaving.${value}`),
                  }))}
                  value={instalmentsNotDue}
                  onChange={setInstalmentsNotDue}
                />
              </Field>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
