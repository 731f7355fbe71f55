import type { SmsLog, SmsStatus } from '@kursiva/core/contract/messages';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Stack, Tag, Text } from '@/components';
import { space, type Tone } from '@/constants/theme';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { SmsBubble } from './SmsBubble';

const TONES: Record<SmsStatus, Tone> = { queued: 'warning', sent: 'success', failed: 'danger' };

export function SmsRow({ sms }: { sms: SmsLog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const phone = format.phone(sms.phone);
  const kind = t(`messages.log.kinds.${sms.kind}`);

  return (
    <Card>
      <ListRow
        bare
        title={sms.parentName ?? phone}
        subtitle={sms.parentName ? dotted(kind, phone) : kind}
        trailing={
          <>
            <Tag label={t(`messages.log.statuses.${sms.status}`)} tone={TONES[sms.status]} />
            <Text variant="caption" tone="secondary" tabular>
              {format.relativeDateTime(sms.sentAt ?? sms.createdAt, today)}
            </Text>
          </>
        }
      />
      <SmsBubble text={sms.body || t('messages.log.erased')} />
      {(sms.failure || sms.nextTryAt) && (
        <Stack gap={space.hair}>
          {sms.failure && (
            <Text variant="label" tone="danger">
              {t(`messages.log.failures.${sms.failure}`)}
            </Text>
          )}
          {sms.nextTryAt && (
            <Text variant="small" tone="secondary">
              {t(sms.failure ? 'messages.log.triedAgain' : 'messages.log.goesOut', {
                when: format.relativeDateTime(sms.nextTryAt, today),
              })}
            </Text>
          )}
        </Stack>
      )}
    </Card>
  );
}
