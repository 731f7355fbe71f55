import type { Invitation } from '@kursiva/core/contract/access';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components';

const TONES = { sent: 'warning', accepted: 'success', expired: 'danger' } as const;

export function InvitationTag({ status }: Pick<Invitation, 'status'>) {
  const { t } = useTranslation();
  return <Tag tone={TONES[status]} label={t(`access.invitation.status.${status}`)} />;
}
