import type { CollectionLine } from '@kursiva/core/contract/charges';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Card, Columns, Divider, Stack, useIsWide } from '@/components';
import { space } from '@/constants/theme';
import { ReminderButton } from '@/features/reminders/ReminderButton';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { ChargeRow } from './ChargeRow';
import { isUnpaid } from './lines';
import { useChargeWords } from './useChargeWords';

interface CollectionCardProps {
  line: CollectionLine;
  named?: boolean;
  /** The screen opens the collect sheet, which must outlast the row once that is paid. */
  onCollect: (line: CollectionLine) => void;
}

/** A line as staff see it: while it is unpaid, it carries its two actions. */
export function CollectionCard({ line, named, onCollect }: CollectionCardProps) {
  const { t } = useTranslation();
  const { studentName } = useFormat();
  const words = useChargeWords();
  const disabledReason = useDisabledReason('createPayment');
  const isWide = useIsWide();
  return (
    <Card
      aria-label={dotted(studentName(line.charge.studentName), words.lineTitle(line))}
      style={isWide && styles.oneRow}
    >
      <Stack grow={isWide}>
        <ChargeRow bare line={line} named={named} />
      </Stack>
      {isUnpaid(line) && !isWide && <Divider />}
      {isUnpaid(line) && (
        <Stack style={isWide && styles.actionsBeside}>
          <Columns least={110}>
            <ReminderButton key={line.charge.id} charge={line.charge} chargeIds={line.chargeIds} />
            <Button
              small
              icon="checkmark-circle"
              label={t('charges.collect')}
              disabledReason={disabledReason}
              onPress={() => onCollect(line)}
            />
          </Columns>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.gutter },
  actionsBeside: { width: 350 },
});
