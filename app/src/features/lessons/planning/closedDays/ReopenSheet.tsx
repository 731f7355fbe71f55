import type { ClosedDay } from '@kursiva/core/contract/closedDays';
import { groupBy } from '@kursiva/core/rules/groupBy';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { Card, KeyValue, Notice, Skeleton, Text, toast } from '@/components';
import { Loaded } from '@/components/data';
import { FormSheet, FormSwitch, useEndpointForm } from '@/components/form';
import { useFormat } from '@/i18n/useFormat';
import { useMembership } from '@/store/session';

interface ReopenSheetProps {
  day: ClosedDay;
  subtitle: string;
  onClose: () => void;
}

export function ReopenSheet({ day, subtitle, onClose }: ReopenSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMembership();
  const preview = useRead('previewReopening', { id: day.id }, { persist: false });
  const lessons = preview.data?.lessons ?? [];
  const obstacles = lessons.flatMap(({ obstacle }) => obstacle ?? []);
  const returning = lessons.length - obstacles.length;
  const isOwners = day.branchId === null && role !== 'owner';

  const form = useEndpointForm('removeClosedDay', {
    values: { id: day.id, restoreLessons: true },
    onSaved() {
      toast(t('planning.reopen.done'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={day.name}
      subtitle={subtitle}
      onClose={onClose}
      submit={{
        label: t('planning.reopen.confirm'),
        disabled: isOwners || !preview.data,
        disabledReason: isOwners ? format.refusal({ code: 'only_owner_closes_all' }) : null,
      }}
    >
      <Loaded read={preview} skeleton={<Skeleton rows={1} />}>
        {() => lessons.length === 0 && <Text>{t('planning.reopen.noLessons')}</Text>}
      </Loaded>
      {returning > 0 && (
        <Card>
          <FormSwitch
            form={form}
            name="restoreLessons"
            label={t('planning.reopen.restore', { count: returning })}
            hint={t('planning.reopen.restoreHint')}
            disabled={isOwners}
          />
        </Card>
      )}
      {obstacles.length > 0 && (
        <Notice tone="warning" title={t('planning.reopen.staying', { count: obstacles.length })}>
          {[...groupBy(obstacles, (obstacle) => obstacle)].map(([obstacle, { length }]) => (
            <KeyValue
              key={obstacle}
              label={t(`planning.reopen.obstacles.${obstacle}`)}
              value={format.count(length)}
            />
          ))}
        </Notice>
      )}
      <Text variant="small" tone="secondary">
        {t('planning.reopen.skipped')}
      </Text>
    </FormSheet>
  );
}
