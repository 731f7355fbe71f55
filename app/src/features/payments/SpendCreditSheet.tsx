import type { Credit } from '@kursiva/core/contract/payments';
import { sumKurus } from '@kursiva/core/rules/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Avatar, Button, EmptyState, Sheet, Skeleton, Stack, Text } from '@/components';
import { Loaded } from '@/components/data';
import { space } from '@/constants/theme';
import { lineKey, remainingOf } from '@/features/billing/lines';
import { useFormat } from '@/i18n/useFormat';
import { LineCheck } from './LineCheck';
import { useSpendCredit } from './useSpendCredit';

export function SpendCreditSheet({ credit, onClose }: { credit: Credit; onClose: () => void }) {
  const { t } = useTranslation();
  const { money, studentName } = useFormat();
  const { studentId, creditKurus } = credit;
  const name = studentName(credit.studentName);
  const unpaid = usePagedRead(
    'listCollections',
    { studentId, status: 'unpaid' },
    { all: true, persist: false },
  );
  const { spend, busy, disabledReason } = useSpendCredit();
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});

  const chosen = unpaid.data?.items.filter((line) => !leftOut[lineKey(line)]) ?? [];
  const usedKurus = Math.min(creditKurus, sumKurus(chosen, remainingOf));

  async function submit() {
    const isAll = chosen.length === unpaid.data?.items.length;
    const chargeIds = isAll ? undefined : chosen.flatMap((line) => line.chargeIds);
    if (await spend({ studentId, chargeIds })) onClose();
  }

  return (
    <Sheet
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('payments.credit.amount', { amount: money(creditKurus) })}
      onClose={onClose}
    >
      <Loaded read={unpaid} skeleton={<Skeleton rows={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              text={t('payments.credit.nothingOwed')}
              detail={t('payments.credit.nothingOwedDetail')}
            />
          ) : (
            <>
              <Stack gap={space.tight}>
                {items.map((line) => (
                  <LineCheck
                    key={lineKey(line)}
                    line={line}
                    value={chosen.includes(line)}
                    onChange={(isOn) => setLeftOut({ ...leftOut, [lineKey(line)]: !isOn })}
                  />
                ))}
              </Stack>
              <Text variant="small" tone="secondary">
                {usedKurus < creditKurus
                  ? t('payments.credit.willRemain', { amount: money(creditKurus - usedKurus) })
                  : t('payments.collect.oldestFirst')}
              </Text>
              <Button
                icon="checkmark-circle"
                label={t('payments.credit.useAmount', { amount: money(usedKurus) })}
                busy={busy}
                disabledReason={
                  chosen.length === 0 ? t('payments.credit.chooseCharge') : disabledReason
                }
                onPress={submit}
              />
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
