import type { Teacher } from '@kursiva/core/contract/institution';
import {
  choicesOf,
  NO_PICKS,
  standingPicks,
  successorFor,
  tallyOf,
  type Picks,
} from '@kursiva/core/rules/cover';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { useWrite } from '@/api/useWrite';
import {
  confirm,
  DateField,
  Notice,
  SectionHeader,
  SelectField,
  Skeleton,
  toast,
} from '@/components';
import { Loaded } from '@/components/data';
import { FormScreen, FormText, useEndpointForm, useField } from '@/components/form';
import { useNow } from '@/store/clock';
import { CoverList } from './CoverList';
import { NOTHING_TO_COVER, useCoverConfirmation } from './useCoverConfirmation';

/** Nothing is picked at first: hundreds of lessons must not fall into the pool unasked. */
export function HandoverForm({ teacher }: { teacher: Teacher }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useNow();
  const [from, setFrom] = useState(today);
  const read = useRead(
    'previewHandover',
    { id: teacher.id, from },
    { debounceMs: 200, persist: false },
  );
  const deactivation = useWrite('updateTeacher');
  const preview = read.data ?? { ...NOTHING_TO_COVER, groups: [] };

  const successors = (picks: Picks, groupPicks: Picks) =>
    preview.groups.map(({ id, name, branchId }) => ({
      name,
      branchId,
      groupId: id,
      teacherId: groupPicks[id] ?? successorFor(preview, picks, id),
    }));

  async function offerDeactivation() {
    const confirmed = await confirm({
      title: t('planning.handover.deactivateQuestion', { name: teacher.name }),
      message: t('planning.handover.deactivateEffect'),
      confirmLabel: t('institution.teachers.deactivate'),
      cancelLabel: t('planning.handover.keepActive'),
    });
    if (confirmed && (await deactivation.send({ id: teacher.id, active: false }))) {
      toast(t('institution.teachers.deactivated'));
    }
  }

  const form = useEndpointForm('handOver', {
    values: { reason: t('planning.handover.usualReason'), picks: NO_PICKS, groupPicks: NO_PICKS },
    toInput(values) {
      const standing = standingPicks(preview, values.picks);
      return {
        id: teacher.id,
        from,
        reason: values.reason,
        choices: choicesOf(preview, standing),
        groups: successors(standing, values.groupPicks),
      };
    },
    onRefused() {
      read.refresh();
      return false;
    },
    async onSaved({ canDeactivate }) {
      toast(t('planning.handover.done'));
      if (canDeactivate) await offerDeactivation();
      navigation.goBack();
    },
  });
  const picked = useField(form, 'picks');
  const groupsPicked = useField(form, 'groupPicks');
  const picks = standingPicks(preview, picked.value);
  const groups = successors(picks, groupsPicked.value);
  const isEmpty = preview.lessons.length + groups.length === 0;
  const confirmation = useCoverConfirmation(
    read,
    picks,
    t(isEmpty && read.data ? 'common.continue' : 'planning.handover.confirm'),
    groups.some(({ teacherId }) => !teacherId) ? t('planning.handover.groupsOpen') : undefined,
  );

  return (
    <FormScreen
      form={form}
      title={t('planning.handover.title')}
      subtitle={teacher.name}
      {...confirmation}
    >
      <DateField
        label={t('planning.handover.from')}
        hint={t('planning.handover.fromHint')}
        min={today}
        value={from}
        onChange={setFrom}
      />
      <Loaded read={read} skeleton={<Skeleton rows={3} height={140} />}>
        {() => isEmpty && <Notice tone="success" text={t('planning.handover.nothingLeft')} />}
      </Loaded>
      <CoverList
        preview={preview}
        picks={picks}
        onPick={(more) => picked.onChange({ ...picked.value, ...more })}
      />
      {groups.length > 0 && <SectionHeader title={t('planning.handover.groups')} />}
      {groups.map(({ groupId, name, branchId, teacherId }) => (
        <SelectField
          key={groupId}
          label={name}
          value={teacherId}
          emptyText={t('planning.handover.noColleagues')}
          options={preview.substitutes
            .filter(({ branchIds }) => branchIds.includes(branchId))
            .map((colleague) => ({ value: colleague.id, label: colleague.name }))}
          onChange={(id) => groupsPicked.onChange({ ...groupsPicked.value, [groupId]: id })}
        />
      ))}
      {tallyOf(preview, picks).pooled > 0 && (
        <FormText
          form={form}
          name="reason"
          label={t('common.reason')}
          hint={t('planning.away.reasonHint')}
        />
      )}
    </FormScreen>
  );
}
