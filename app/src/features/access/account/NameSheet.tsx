import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { FormSheet, FormText, useEndpointForm } from '@/components/form';
import { setAccount } from '@/store/session';
import { useDisplayName } from './useDisplayName';

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const name = useDisplayName() ?? '';
  const form = useEndpointForm('updateAccount', {
    values: { name },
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
