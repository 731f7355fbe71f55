import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { prefetch } from '@/api/reads';
import { skip, useRead } from '@/api/useRead';
import { Notice } from '@/components';
import { useAccount } from '@/store/session';

const POLL_INTERVAL_MS = 2_000;
const SMS_FILTER = { kind: 'invite' } as const;

/** Warns if SMS is not set up, or if the latest invitation SMS to `phone` failed. */
export function InviteSmsNotice({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const { smsAvailable } = useAccount().service;
  const log = useRead('listSms', smsAvailable ? SMS_FILTER : skip).data;
  const status = log?.items.find((sms) => sms.phone === phone)?.status;

  useEffect(() => {
    if (status !== 'queued') return;
    const timer = setInterval(() => void prefetch('listSms', SMS_FILTER), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status]);

  if (!smsAvailable) return <Notice tone="warning" text={t('access.invitation.noSms')} />;
  if (status !== 'failed') return null;
  return <Notice tone="warning" text={t('access.invitation.smsFailed')} />;
}
