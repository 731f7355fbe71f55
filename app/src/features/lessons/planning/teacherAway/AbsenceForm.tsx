import type { Teacher } from '@kursiva/core/contract/institution';
import type { ClosedPeriod } from '@kursiva/core/rules/closedDays';
import { choicesOf, NO_PICKS, POOL, standingPicks } from '@kursiva/core/rules/cover';
import type { LocalDate } from '@kursiva/core/rules/dates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import { Notice, Skeleton, toast } from '@/components';
import { Loaded } from '@/components/data';
import { FormScreen, FormText, useEndpointForm, useField, validInput } from '@/components/form';
import { PeriodFields } from '../PeriodFields';
import { CoverList } from './CoverList';
import { RecordedAbsences } from './RecordedAbsences';
import { NOTHING_TO_COVER, useCoverConfirmation } from './useCoverConfirmation';

/** A lesson for which no substitute is picked goes to the pool. */
export function AbsenceForm({ teacher, date }: { teacher: Teacher; date: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<ClosedPeriod>({ firstDay: date, lastDay: date });
  const days = { id: teacher.id, from: period.firstDay, to: period.lastDay };
  const input = validInput('previewAbsence', days);
  const read = useRead('previewAbsence', input, { debounceMs: 200, persist: false });
  const preview = read.data ?? NOTHING_TO_COVER;

  const form = useEndpointForm('createAbsence', {
    values: { reason: t('planning.away.usualReason'), picks: NO_PICKS },
    toInput: (values) => ({
      ...days,
      reason: values.reason,
      choices: choicesOf(preview, standingPicks(preview, values.picks, POOL)),
    }),
    onRefused() {
      read.refresh();
      return false;
    },
    onSaved() {
      toast(t('planning.away.done'));
      navigation.goBack();
    },
  });
  const picked = useField(form, 'picks');
  const picks = standingPicks(preview, picked.value, POOL);
  const confirmation = useCoverConfirmation(read, picks, t('planning.away.confirm'));

  return (
    <FormScreen
      form={form}
      title={t('planning.away.title')}
      subtitle={teacher.name}
      {...confirmation}
    >
      <PeriodFields value={period} onChange={setPeriod} />
      <FormText
        form={form}
        name="reason"
        label={t('common.reason')}
        hint={t('planning.away.reasonHint')}
      />
      {input !== skip && (
        <Loaded read={read} skeleton={<Skeleton rows={2} height={140} />}>
          {({ lessons }) => lessons.length === 0 && <Notice text={t('planning.away.noLessons')} />}
        </Loaded>
      )}
      <CoverList
        preview={preview}
        picks={picks}
        onPick={(more) => picked.onChange({ ...picked.value, ...more })}
      />
      <RecordedAbsences teacherId={teacher.id} />
    </FormScreen>
  );
}
