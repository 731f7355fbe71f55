import { useTranslation } from 'react-i18next';
import { Button, Columns, SummaryCard, toast } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { canShareText, copyText, shareText } from '@/platform/share';
import { useMembership } from '@/store/session';

interface InviteCodeCardProps {
  code: string;
  link: string;
  expiresAt: string;
}

export function InviteCodeCard({ code, link, expiresAt }: InviteCodeCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { institution } = useMembership();
  const message = t('access.invitation.message', {
    lng: institution.language,
    institution: institution.name,
    code,
    link,
  });

  async function copy(text: string) {
    await copyText(text);
    toast(t('access.invitation.copied'));
  }

  return (
    <SummaryCard
      label={t('access.inviteCode')}
      value={code}
      note={t('access.invitation.validUntil', { date: format.dateTime(expiresAt) })}
    >
      <Columns least={110}>
        <Button
          small
          variant="secondary"
          icon="copy-outline"
          label={t('access.invitation.copy')}
          onPress={() => copy(code)}
        />
        <Button
          small
          variant="accent"
          icon={canShareText ? 'share-outline' : 'link-outline'}
          label={t(canShareText ? 'access.invitation.share' : 'access.invitation.copyLink')}
          onPress={() => (canShareText ? shareText(message) : copy(link))}
        />
      </Columns>
    </SummaryCard>
  );
}
