import type { Payment, PaymentStatus } from '@kursiva/core/contract/payments';
import { sumKurus } from '@kursiva/core/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, KeyValue, Notice, Stack, Text, type IconName } from '@/components';
import { space, tones, type Tone } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';

const LOOKS: Record<PaymentStatus, { icon: IconName; tone: Tone }> = {
  initiated: { icon: 'hourglass-outline', tone: 'warning' },
  succeeded: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'close', tone: 'danger' },
};

export function CardOutcome({ payment }: { payment: Payment }) {
  const { status, parts, amountKurus, gatewayRef, createdAt, receivedAt } = payment;
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone } = LOOKS[status];
  const studentNames = [...new Set(parts.map((part) => part.studentName))];
  const creditKurus = sumKurus(parts, (part) => part.creditKurus);

  return (
    <>
      <Stack align="center" aria-live="polite" style={styles.verdict}>
        <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} size={44} tone={tone} />
        </View>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {t(`card.${status}`)}
        </Text>
        <Text tone="secondary" align="center">
          {t(`card.${status}Detail`)}
        </Text>
      </Stack>
      <Card>
        <KeyValue label={t('common.amount')} value={format.money(amountKurus)} />
        <KeyValue label={t('common.student')} value={studentNames.join(', ')} />
        <KeyValue label={t('common.date')} value={format.dateTime(receivedAt ?? createdAt)} />
        {gatewayRef ? <KeyValue label={t('card.reference')} value={gatewayRef} /> : null}
      </Card>
      {creditKurus > 0 && <Notice text={t('card.credit', { amount: format.money(creditKurus) })} />}
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { alignSelf: 'center', maxWidth: 420, paddingVertical: space.section },
  disc: { width: 96, height: 96, borderRadius: 48, alignItems: 'center', justifyContent: 'center' },
});
