import { LANGUAGES } from '@kursiva/core/rules/language';
import { useTranslation } from 'react-i18next';
import { Card, KeyValue, ListRow, toast } from '@/components';
import { TrialBanner } from '@/components/data';
import { FormScreen, FormSelect, FormText, useEndpointForm } from '@/components/form';
import { writeTo } from '@/components/writeTo';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { enterMembership, useAccount, useMembership } from '@/store/session';

export function InstitutionDetailsScreen({ navigation }: ScreenProps<'InstitutionDetails'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { service } = useAccount();
  const membership = useMembership();
  const { name, language, timezone, status, trialEndsAt } = membership.institution;
  const form = useEndpointForm('updateInstitution', {
    values: { name, language },
    onSaved(institution) {
      enterMembership({ ...membership, institution });
      toast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('institution.settings.InstitutionDetails.title')}
      subtitle={name}
    >
      <TrialBanner />
      <FormText
        form={form}
        name="name"
        label={t('institution.name')}
        hint={t('institution.nameHint')}
        autoCapitalize="words"
      />
      <FormSelect
        form={form}
        name="language"
        label={t('institution.smsLanguage')}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
      />
      <Card>
        <KeyValue label={t('institution.timezone')} value={timezone} />
        {status !== 'active' && (
          <KeyValue label={t('institution.trialEnd')} value={format.dateLong(trialEndsAt)} />
        )}
      </Card>
      <ListRow
        icon="mail-outline"
        title={t('institution.support')}
        subtitle={service.contactEmail}
        onPress={() => writeTo(service.contactEmail)}
      />
    </FormScreen>
  );
}
