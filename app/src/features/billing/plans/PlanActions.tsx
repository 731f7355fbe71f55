import type { Plan } from '@kursiva/core/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button, confirm, IconButton, SwitchRow, toast } from '@/components';
import { useFormat } from '@/i18n/useFormat';

/** Stopping now takes back a renewal that has been charged, since no lesson has begun it. */
const hasUnusedRenewal = ({ packageUse }: Plan): boolean =>
  packageUse !== null && packageUse.renews && packageUse.number > 1 && packageUse.used === 0;

export function RenewalSwitch({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { send, busy, disabledReason } = useWrite('updatePlan');
  if (!plan.packageUse || plan.endedOn) return null;
  const { renews } = plan.packageUse;

  async function toggle() {
    const isSure =
      !hasUnusedRenewal(plan) ||
      (await confirm({
        title: t('plans.detail.willNotRenew'),
        message: t('plans.detail.renewalDropped'),
        confirmLabel: t('plans.detail.doNotRenew'),
      }));
    if (isSure && (await send({ id: plan.id, renews: !renews }))) {
      toast(t(renews ? 'plans.detail.willNotRenew' : 'plans.detail.willRenew'));
    }
  }

  return (
    <SwitchRow
      label={t('plans.detail.doNotRenew')}
      hint={disabledReason ?? t(renews ? 'plans.detail.renewsHint' : 'plans.detail.lastHint')}
      value={!renews}
      disabled={busy || Boolean(disabledReason)}
      onChange={toggle}
    />
  );
}

export function EndPlanButton({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { send, ...state } = useWrite('endPlan');

  async function end() {
    const unpaidKurus = plan.chargedKurus - plan.paidKurus;
    const unpaidNote = unpaidKurus > 0 ? t('plans.end.unpaid', { amount: money(unpaidKurus) }) : '';
    const effect = hasUnusedRenewal(plan) ? t('plans.end.unusedRenewal') : unpaidNote;
    const isSure = await confirm({
      title: t('plans.end.title'),
      message: `${t('plans.end.message')} ${effect}`.trim(),
      confirmLabel: t('plans.end.action'),
    });
    if (isSure && (await send({ id: plan.id }))) toast(t('plans.end.done'));
  }

  return (
    <Button
      {...state}
      small
      variant="secondary"
      icon="stop-circle-outline"
      label={t('plans.end.action')}
      onPress={end}
    />
  );
}

export function ResumePlanButton({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { send, ...state } = useWrite('resumePlan');

  async function resume() {
    const isSure = await confirm({
      title: t('plans.resume.title'),
      message: t(`plans.resume.message.${plan.type}`),
      confirmLabel: t('plans.resume.action'),
    });
    if (isSure && (await send({ id: plan.id }))) toast(t('plans.resume.done'));
  }

  return (
    <Button
      {...state}
      small
      icon="play-circle-outline"
      label={t('plans.resume.action')}
      onPress={resume}
    />
  );
}

export function RemovePlanButton({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation();
  const { send, busy, disabledReason } = useWrite('removePlan');

  async function remove() {
    const isSure = await confirm({
      title: t('plans.remove.title'),
      message: t('plans.remove.message', {
        charged: money(plan.chargedKurus),
        paid: money(plan.paidKurus),
        lessons: plan.countedLessons,
      }),
      confirmLabel: t('plans.remove.action'),
      danger: true,
    });
    if (!isSure || !(await send({ id: plan.id }))) return;
    toast(t('plans.remove.done'));
    navigation.goBack();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('plans.remove.action')}
      disabled={busy || Boolean(disabledReason)}
      onPress={remove}
    />
  );
}
