import { DEFAULT_TIMEZONE } from '@kursiva/core/contract/institution';
import { LIMITS } from '@kursiva/core/rules/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshAccount } from '@/api/client';
import { Notice } from '@/components';
import { FormScreen, FormSelect, FormText, useEndpointForm } from '@/components/form';
import { enterMembership, useAccount } from '@/store/session';
import { timezoneOptions } from './timezones';

export function InstitutionSetupScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [typedZone, setTypedZone] = useState('');
  const form = useEndpointForm('createInstitution', {
    values: { name: '', branchName: '', timezone: DEFAULT_TIMEZONE, ownerName: user.name ?? '' },
    async onSaved({ membership }) {
      enterMembership(membership);
      await refreshAccount();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('institution.setup.title')}
      subtitle={t('institution.setup.hint')}
      submit={{ label: t('institution.setup.start'), iconAfter: 'arrow-forward' }}
    >
      <Notice
        tone="accent"
        icon="hourglass-outline"
        title={t('institution.setup.trial', { days: LIMITS.trialDays })}
      />
      <FormText form={form} name="name" label={t('institution.name')} autoCapitalize="words" />
      <FormText
        form={form}
        name="branchName"
        label={t('institution.setup.firstBranch')}
        hint={t('institution.setup.firstBranchHint')}
        autoCapitalize="words"
      />
      <FormSelect
        form={form}
        name="timezone"
        label={t('institution.timezone')}
        hint={t('institution.timezoneHint')}
        options={timezoneOptions(typedZone)}
        valueLabel={DEFAULT_TIMEZONE}
        onSearch={setTypedZone}
        emptyText={t('institution.setup.otherTimezone')}
      />
      {!user.name && (
        <FormText
          form={form}
          name="ownerName"
          label={t('access.yourName')}
          autoCapitalize="words"
          autoComplete="name"
        />
      )}
    </FormScreen>
  );
}
