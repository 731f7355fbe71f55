import type { Answer } from '@kursiva/core/contract';
import type { CollectionLine } from '@kursiva/core/contract/charges';
import { groupBy } from '@kursiva/core/rules/groupBy';
import { formatMoney, sumKurus } from '@kursiva/core/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, Notice, Screen, SummaryCard } from '@/components';
import { FormSheet, SubmitButton, useEndpointForm } from '@/components/form';
import { lineKey, remainingOf } from '@/features/billing/lines';
import type { ScreenProps } from '@/navigation/routes';
import { RETURN_TARGET } from '@/platform/securePage';
import { useAccount } from '@/store/session';
import { AwaitingCardPayment } from './AwaitingCardPayment';
import { ChildLines } from './ChildLines';
import { chosenAtFirst } from './chosenAtFirst';
import { PayerFields } from './PayerFields';
import { openPageOnArrival } from './useSecurePage';

interface CheckoutProps extends ScreenProps<'CardPayment'> {
  lines: CollectionLine[];
  options: Answer<'getCardOptions'>;
}

export function Checkout({ lines, options, route, navigation }: CheckoutProps) {
  const { t } = useTranslation();
  const { identifier } = useAccount().user;
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const [isAskingPayer, setAskingPayer] = useState(false);

  const atFirst = chosenAtFirst(lines, route.params);
  const chosen = lines.filter((line) => ticked[lineKey(line)] ?? atFirst.includes(line));
  const chargeIds = chosen.flatMap((line) => line.chargeIds);
  const totalKurus = sumKurus(chosen, remainingOf);
  const isOpenedFor = (studentId: string) => Number(studentId === route.params?.studentId);
  const children = [...groupBy(lines, (line) => line.charge.studentId)].sort(
    ([one], [other]) => isOpenedFor(other) - isOpenedFor(one),
  );
  const choose = (changed: CollectionLine[], isOn: boolean) =>
    setTicked({ ...ticked, ...Object.fromEntries(changed.map((line) => [lineKey(line), isOn])) });

  const form = useEndpointForm('startCardPayment', {
    values: {
      email: identifier.includes('@') ? identifier : '',
      address: '',
      city: '',
      nationalId: '',
    },
    toInput: (payer) => ({
      ...Object.fromEntries(options.payerFields.map((field) => [field, payer[field]])),
      chargeIds,
      expectedKurus: totalKurus,
      returnTo: RETURN_TARGET,
    }),
    onSaved({ paymentId }) {
      openPageOnArrival(paymentId);
      navigation.replace('CardResult', { paymentId });
    },
  });

  async function pay() {
    const earlier = options.awaiting.find((other) =>
      other.chargeIds.some((id) => chargeIds.includes(id)),
    );
    const goesOn =
      !earlier ||
      (await confirm({
        title: t('card.again.title'),
        message: t('card.again.message', { amount: formatMoney(earlier.amountKurus) }),
        confirmLabel: t('card.again.confirm'),
      }));
    if (!goesOn) return;
    if (options.payerFields.length > 0) setAskingPayer(true);
    else form.submit();
  }

  const payButton = {
    icon: 'lock-closed',
    label: t('card.pay', { amount: formatMoney(totalKurus) }),
  } as const;

  return (
    <Screen
      back
      title={t('card.title')}
      subtitle={t('card.subtitle')}
      footer={
        <SubmitButton
          form={form}
          {...payButton}
          disabledReason={chosen.length === 0 ? t('card.chooseOne') : undefined}
          onPress={pay}
        />
      }
    >
      <AwaitingCardPayment />
      <SummaryCard
        label={t('card.total')}
        value={formatMoney(totalKurus)}
        note={t('card.chosen', { count: chosen.length })}
      />
      {children.map(([studentId, own]) => (
        <ChildLines key={studentId} lines={own} chosen={chosen} onChoose={choose} />
      ))}
      <Notice tone="accent" icon="shield-checkmark" text={t('card.cardStaysAtBank')} />
      {isAskingPayer && (
        <FormSheet
          form={form}
          title={t('card.payer.title')}
          subtitle={t('card.payer.why')}
          submit={payButton}
          dirty={false}
          onClose={() => setAskingPayer(false)}
        >
          <PayerFields form={form} fields={options.payerFields} />
        </FormSheet>
      )}
    </Screen>
  );
}
