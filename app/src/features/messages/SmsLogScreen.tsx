import type { SmsStatus } from '@kursiva/core/contract/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Chip, ChipRow, Screen } from '@/components';
import { PagedList } from '@/components/data';
import { SmsNotSetUp } from './SmsNotSetUp';
import { SmsRow } from './SmsRow';

const FILTERS = [undefined, 'failed', 'queued', 'sent'] as const;

export function SmsLogScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<SmsStatus>();
  const log = usePagedRead('listSms', { status });

  return (
    <Screen
      back
      scroll={false}
      flush
      title={t('messages.log.title')}
      subtitle={t('messages.log.subtitle')}
    >
      <PagedList
        read={log}
        keyOf={(sms) => sms.id}
        renderItem={(sms) => <SmsRow sms={sms} />}
        header={
          <>
            {log.data?.smsSetUp === false && <SmsNotSetUp />}
            <ChipRow>
              {FILTERS.map((filter) => (
                <Chip
                  key={filter ?? 'all'}
                  label={filter ? t(`messages.log.statuses.${filter}`) : t('common.all')}
                  selected={filter === status}
                  onPress={() => setStatus(filter)}
                />
              ))}
            </ChipRow>
          </>
        }
        empty={{
          icon: 'chatbubbles-outline',
          text: t(status ? 'messages.log.noneWithStatus' : 'messages.log.empty'),
          detail: status ? undefined : t('messages.log.emptyDetail'),
        }}
      />
    </Screen>
  );
}
