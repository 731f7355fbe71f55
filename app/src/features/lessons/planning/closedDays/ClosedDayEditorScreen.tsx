import type { ClosedPeriod } from '@kursiva/core/rules/closedDays';
import { plusDays } from '@kursiva/core/rules/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components';
import { FormScreen, FormText } from '@/components/form';
import { useBranches, useBranchId } from '@/features/institution/useBranches';
import { useNow } from '@/store/clock';
import { useMembership } from '@/store/session';
import { PeriodFields } from '../PeriodFields';
import { ClosingPreview } from './ClosingPreview';
import { useClosing } from './useClosing';

export function ClosedDayEditorScreen() {
  const { t } = useTranslation();
  const { role, branchIds } = useMembership();
  const branches = useBranches() ?? [];
  const filteredBranchId = useBranchId();
  const tomorrow = plusDays(useNow().today, 1);
  const isOwner = role === 'owner';

  const [period, setPeriod] = useState<ClosedPeriod>({ firstDay: tomorrow, lastDay: tomorrow });
  const [branchId, setBranchId] = useState(filteredBranchId ?? (isOwner ? '' : branchIds[0]));
  const { preview, form, submit } = useClosing(branchId || null, [{ ...period, name: '' }]);
  const options = branches.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormScreen
      form={form}
      title={t('planning.closed.add')}
      subtitle={t('planning.closed.addSubtitle')}
      submit={submit}
    >
      <FormText
        form={form}
        name="days.0.name"
        label={t('common.name')}
        placeholder={t('planning.closed.namePlaceholder')}
        hint={t('planning.closed.nameHint')}
      />
      <PeriodFields withTime value={period} onChange={setPeriod} />
      {branches.length > 1 && (
        <SelectField
          label={t('common.branch')}
          value={branchId}
          onChange={setBranchId}
          options={isOwner ? [{ value: '', label: t('common.allBranches') }, ...options] : options}
        />
      )}
      <ClosingPreview preview={preview} />
    </FormScreen>
  );
}
