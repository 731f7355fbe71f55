import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import { Columns, toast } from '@/components';
import {
  FormAmount,
  FormDate,
  FormSelect,
  FormSheet,
  FormText,
  useEndpointForm,
} from '@/components/form';
import { useBranchId } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';

interface OneOffChargeSheetProps {
  /** Left out, the sheet asks for the student. */
  studentId?: string;
  onClose: () => void;
}

export function OneOffChargeSheet({ studentId, onClose }: OneOffChargeSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const branchId = useBranchId();
  const [q, setQ] = useState('');
  const students = useRead('listStudents', studentId ? skip : { branchId, q: q || undefined }, {
    debounceMs: 200,
    keepPrevious: true,
  });

  const form = useEndpointForm('createCharge', {
    values: { studentId: studentId ?? '', description: '', amountKurus: '', dueDate: today },
    onSaved(charge) {
      toast(t('charges.oneOff.done', { amount: format.money(charge.amountKurus) }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('charges.oneOff.title')}
      subtitle={t('charges.oneOff.subtitle')}
      submit={{ label: t('charges.oneOff.submit'), icon: 'add' }}
      onClose={onClose}
    >
      {!studentId && (
        <FormSelect
          form={form}
          name="studentId"
          label={t('common.student')}
          options={(students.data?.items ?? []).map(({ id, name, branchName }) => ({
            value: id,
            label: name,
            detail: branchName,
          }))}
          onSearch={setQ}
          loading={students.loading}
          emptyText={t('charges.oneOff.noStudent')}
        />
      )}
      <FormText
        form={form}
        name="description"
        label={t('charges.oneOff.description')}
        placeholder={t('charges.oneOff.example')}
      />
      <Columns>
        <FormAmount form={form} name="amountKurus" label={t('common.amount')} />
        <FormDate form={form} name="dueDate" label={t('charges.staff.dueDate')} />
      </Columns>
    </FormSheet>
  );
}
