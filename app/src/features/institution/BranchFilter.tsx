import { isStaff } from '@kursiva/core/contract/endpoint';
import { useTranslation } from 'react-i18next';
import { PillSelect } from '@/components';
import { prefer } from '@/store/preferences';
import { useMembership } from '@/store/session';
import { useBranches, useBranchId } from './useBranches';

/** The staff's one branch filter, for a screen's header. `useBranchId` reads it. */
export function BranchFilter() {
  const { t } = useTranslation();
  const { role } = useMembership();
  const branches = useBranches() ?? [];
  const branchId = useBranchId();
  if (!isStaff(role)) return null;

  const options = branches.map(({ id, name }) => ({ value: id, label: name }));
  const only = options.length === 1 ? options[0] : undefined;
  return (
    <PillSelect
      label={t('common.branch')}
      options={only ? options : [{ value: '', label: t('common.allBranches') }, ...options]}
      value={only?.value ?? branchId ?? ''}
      onChange={(chosen) => prefer({ branchId: chosen || null })}
    />
  );
}
