import type { PayBack } from '@kursiva/core/contract/payments';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/useWrite';
import { Button, Card, confirm, Divider, ListRow, Row, Tag, Text, toast } from '@/components';
import { Amount } from '@/features/billing/Amount';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';

export function PayBackRow({ payBack }: { payBack: PayBack }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const name = format.studentName(payBack.studentName);
  const { send, ...state } = useWrite('undoPayBack');
  const { id, amountKurus, note, undone } = payBack;

  async function undo() {
    const confirmed = await confirm({
      title: t('payments.payBack.undoTitle'),
      message: t('payments.payBack.undoMessage', { amount: format.money(amountKurus) }),
      confirmLabel: t('payments.payBack.undoConfirm'),
    });
    if (confirmed && (await send({ id }))) toast(t('payments.payBack.undoDone'));
  }

  return (
    <Card aria-label={dotted(name, t('payments.payBack.one'))}>
      <ListRow
        bare
        title={name}
        subtitle={dotted(
          format.relativeDateTime(payBack.paidAt, today),
          t(`payments.methods.${payBack.method}`),
          note && `“${note}”`,
        )}
        trailing={
          <>
            <Amount kurus={-amountKurus} struck={undone !== null} />
            <Tag
              tone={undone ? 'neutral' : 'info'}
              label={t(undone ? 'payments.payBack.undone' : 'payments.payBack.one')}
            />
          </>
        }
      />
      <Divider />
      <Row>
        <Text grow variant="small" tone="secondary">
          {undone
            ? dotted(
                t('payments.payBack.undoDone'),
                format.relativeDateTime(undone.at, today),
                undone.by,
              )
            : payBack.paidBy && t('payments.payBack.by', { name: payBack.paidBy })}
        </Text>
        {!undone && (
          <Button
            {...state}
            small
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('payments.payBack.undo')}
            onPress={undo}
          />
        )}
      </Row>
    </Card>
  );
}
