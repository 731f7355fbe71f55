import type { ChargeEvent } from '@kursiva/core/contract/charges';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, ListRow, Row, type IconName } from '@/components';
import { space, type TextTone } from '@/constants/theme';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { Amount } from './Amount';

const LOOKS: Record<ChargeEvent['kind'], { icon: IconName; tone: TextTone; sign?: -1 }> = {
  issued: { icon: 'add-circle-outline', tone: 'secondary' },
  voided: { icon: 'close-circle-outline', tone: 'danger' },
  revived: { icon: 'refresh-circle-outline', tone: 'warning' },
  redated: { icon: 'calendar-outline', tone: 'secondary' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
  credit_used: { icon: 'wallet-outline', tone: 'success' },
  retaken: { icon: 'wallet-outline', tone: 'success' },
  to_credit: { icon: 'wallet-outline', tone: 'accent', sign: -1 },
  reversed: { icon: 'arrow-undo-circle-outline', tone: 'danger', sign: -1 },
};

/** All that happened to a charge, oldest first. Its sums add up to what is paid on it now. */
export function ChargeHistory({ events }: { events: ChargeEvent[] }) {
  return (
    <Card>
      {events.map((event, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <EventRow event={event} />
        </Fragment>
      ))}
    </Card>
  );
}

function EventRow({ event }: { event: ChargeEvent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { today } = useNow();
  const { icon, tone, sign = 1 } = LOOKS[event.kind];
  const { paymentId, amountKurus, method, voidCause } = event;

  const facts = dotted(format.relativeDateTime(event.at, today), event.by);
  const cause = event.reason
    ? `“${event.reason}”`
    : voidCause && t(`charges.voidCauses.${voidCause}`);
  const detail = event.kind === 'paid' && method ? t(`payments.methods.${method}`) : cause;

  return (
    <ListRow
      bare
      leading={<Icon name={icon} size={22} tone={tone} />}
      title={t(`charges.events.${event.kind}`)}
      subtitle={detail ? `${facts}\n${detail}` : facts}
      trailing={
        amountKurus !== null && (
          <Row gap={space.hair}>
            <Amount kurus={sign * amountKurus} />
            {paymentId && <Icon name="chevron-forward" size={16} tone="muted" />}
          </Row>
        )
      }
      onPress={paymentId ? () => navigation.navigate('PaymentDetail', { paymentId }) : undefined}
    />
  );
}
