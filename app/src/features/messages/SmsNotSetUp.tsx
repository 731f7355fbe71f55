import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useAccount } from '@/store/session';

export function SmsNotSetUp() {
  const { t } = useTranslation();
  const email = useAccount().service.contactEmail;
  return (
    <Notice
      tone="warning"
      title={t('messages.notSetUp')}
      text={t('messages.notSetUpDetail', { email })}
    />
  );
}
