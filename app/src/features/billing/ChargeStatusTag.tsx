import type { ChargeStatus } from '@kursiva/core/contract/charges';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components';
import type { Tone } from '@/constants/theme';

export const CHARGE_TONES: Record<ChargeStatus, Tone> = {
  pending: 'warning',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
};

export function ChargeStatusTag({ status }: { status: ChargeStatus }) {
  const { t } = useTranslation();
  return <Tag label={t(`charges.status.${status}`)} tone={CHARGE_TONES[status]} />;
}
