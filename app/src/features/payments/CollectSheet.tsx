import { DESK_METHODS, type CollectionLine } from '@kursiva/core/contract/charges';
import { formatLira, readTypedAmount, sumKurus } from '@kursiva/core/rules/money';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Notice, toast } from '@/components';
import { FormAmount, FormSelect, FormSheet, useEndpointForm } from '@/components/form';
import { remainingOf } from '@/features/billing/lines';
import { useChargeWords } from '@/features/billing/useChargeWords';
import { useFormat } from '@/i18n/useFormat';
import { CreditOffer } from './CreditOffer';
import { LineChooser } from './LineChooser';
import { useLastMethod, useMethodOptions } from './methods';

interface CollectSheetProps {
  /** Unpaid lines of one student. The sheet offers that student's other ones as well. */
  lines: CollectionLine[];
  onClose: () => void;
}

/** Opens with the whole remainder and the last method filled in, so that one tap confirms. */
export function CollectSheet({ lines, onClose }: CollectSheetProps) {
  const { t } = useTranslation();
  const { money, studentName } = useFormat();
  const words = useChargeWords();
  const methodOptions = useMethodOptions(DESK_METHODS);
  const lastMethod = useLastMethod((last) => last.method);

  // The lines are kept as the user saw them, so that no refresh changes the sum under their thumb.
  // If another desk was quicker, the server's refusal says what is left.
  const [opened] = useState(lines);
  const [chosen, setChosen] = useState(lines);
  const [leftOnServer, setLeftOnServer] = useState<number>();
  const chargeIds = chosen.flatMap((line) => line.chargeIds);
  const chosenKurus = sumKurus(chosen, remainingOf);
  const leftKurus = leftOnServer ?? chosenKurus;

  const form = useEndpointForm('createPayment', {
    values: { amountKurus: formatLira(chosenKurus), method: lastMethod },
    toInput: (values) => ({ ...values, chargeIds }),
    onSaved(payment, { method }) {
      useLastMethod.setState({ method });
      toast(t('payments.collect.done', { amount: money(payment.amountKurus) }));
      onClose();
    },
    onRefused({ code, remainingKurus }) {
      if (code === 'more_than_owed') setLeftOnServer(Number(remainingKurus));
      if (code === 'nothing_owed') setLeftOnServer(0);
      return false;
    },
  });

  const typed = readTypedAmount(useWatch({ control: form.control, name: 'amountKurus' }));
  const typedKurus = 'kurus' in typed ? typed.kurus : 0;
  const fits = typedKurus > 0 && typedKurus <= leftKurus;
  const willRemain = t('payments.collect.willRemain', { amount: money(leftKurus - typedKurus) });
  const partialHint =
    chargeIds.length > 1 ? `${willRemain} ${t('payments.collect.oldestFirst')}` : willRemain;

  function choose(next: CollectionLine[]) {
    setChosen(next);
    setLeftOnServer(undefined);
    form.clearErrors();
  }

  const [first] = chosen;
  if (!first) return null;
  const { studentId } = first.charge;
  const name = studentName(first.charge.studentName);
  const subject =
    chosen.length > 1
      ? t('payments.collect.charges', { count: chosen.length })
      : words.lineTitle(first);

  return (
    <FormSheet
      form={form}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${subject}\n${t('charges.left', { amount: money(leftKurus) })}`}
      submit={{
        icon: 'checkmark-circle',
        label: fits
          ? t('payments.collect.submit', { amount: money(typedKurus) })
          : t('charges.collect'),
      }}
      onClose={onClose}
    >
      {chosen.some((line) => line.charge.cardPaymentUnderWay) && (
        <Notice tone="warning" text={t('payments.collect.cardUnderWay')} />
      )}
      <CreditOffer studentId={studentId} chargeIds={chargeIds} onUsed={onClose} />
      <LineChooser studentId={studentId} opened={opened} chosen={chosen} onChange={choose} />
      <FormAmount
        large
        form={form}
        name="amountKurus"
        label={t('common.amount')}
        hint={fits && typedKurus < leftKurus ? partialHint : undefined}
      />
      {leftOnServer !== undefined && leftKurus > 0 && typedKurus > leftKurus && (
        <Button
          small
          variant="secondary"
          label={t('payments.collect.enterLeft', { amount: money(leftKurus) })}
          onPress={() =>
            form.setValue('amountKurus', formatLira(leftKurus), {
              shouldValidate: true,
              shouldDirty: true,
            })
          }
        />
      )}
      <FormSelect form={form} name="method" label={t('payments.method')} options={methodOptions} />
    </FormSheet>
  );
}
