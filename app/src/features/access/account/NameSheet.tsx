import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { FormSheet, FormText, useEndpointForm } from '@/components/form';
import { setAccount, useAccount } from '@/store/session';

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const form = useEndpointForm('updateAccount', {
    values: { name: user.name ?? '' },
    onSaved(account) {
      setAccount(account);
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('access.yourName')} onClose={onClose}>
      <FormText
        form={form}
        name="name"
        label={t('common.fullName')}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
