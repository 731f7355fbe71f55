import type { Consent } from '@kursiva/core/contract/documents';
import type { Student } from '@kursiva/core/contract/students';
import { dateOf } from '@kursiva/core/rules/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { CheckRow, Chip, ChipRow, toast } from '@/components';
import { FormDate, FormSheet, FormText, useEndpointForm } from '@/components/form';
import { useNow } from '@/store/clock';

interface ConsentSheetProps {
  student: Student;
  consent: Consent;
  onClose: () => void;
}

export function ConsentSheet({ student, consent, onClose }: ConsentSheetProps) {
  const { t } = useTranslation();
  const { today } = useNow();
  const parents = useRead('listParents', { studentId: student.id }).data?.items ?? [];
  const [attested, setAttested] = useState(false);

  const form = useEndpointForm('recordConsent', {
    values: {
      id: student.id,
      givenBy: consent.givenBy ?? '',
      givenOn: dateOf(consent.kvkkConsentAt ?? today),
    },
    onSaved() {
      toast(t('documents.consent.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('documents.consent.title')}
      subtitle={student.name}
      submit={{ disabledReason: attested ? undefined : t('documents.consent.attestFirst') }}
      onClose={onClose}
    >
      <FormText
        form={form}
        name="givenBy"
        label={t('documents.consent.givenBy')}
        hint={t('documents.consent.givenByHint')}
        autoCapitalize="words"
      />
      {parents.length > 0 && (
        <ChipRow>
          {parents.map(({ id, name }) => (
            <Chip
              key={id}
              icon="person-outline"
              label={name}
              onPress={() =>
                form.setValue('givenBy', name, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
      <FormDate form={form} name="givenOn" label={t('documents.consent.date')} max={today} />
      <CheckRow label={t('documents.consent.attest')} value={attested} onChange={setAttested} />
    </FormSheet>
  );
}
