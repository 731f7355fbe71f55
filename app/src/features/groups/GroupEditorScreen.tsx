import type { GroupDetail } from '@kursiva/core/contract/groups';
import { clashesOf, type Clash } from '@kursiva/core/contract/lessonRecords';
import { LIMITS } from '@kursiva/core/rules/limits';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import { Card, toast } from '@/components';
import { LoadedScreen } from '@/components/data';
import {
  FormScreen,
  FormSelect,
  FormStepper,
  FormSwitch,
  FormText,
  useEndpointForm,
} from '@/components/form';
import { useBranches, useBranchId, useTeachers } from '@/features/institution/useBranches';
import { ClashList } from '@/features/lessons/ClashList';
import type { ScreenProps } from '@/navigation/routes';

const USUAL_CAPACITY = 8;

type EditorProps = ScreenProps<'GroupEditor'>;

export function GroupEditorScreen({ route, navigation }: EditorProps) {
  const { t } = useTranslation();
  const id = route.params?.groupId;
  const read = useRead('getGroup', id ? { id } : skip);
  if (!id) return <GroupForm navigation={navigation} />;
  return (
    <LoadedScreen read={read} title={t('groups.editTitle')}>
      {(group) => <GroupForm group={group} navigation={navigation} />}
    </LoadedScreen>
  );
}

function GroupForm({
  group,
  navigation,
}: Pick<EditorProps, 'navigation'> & { group?: GroupDetail }) {
  const { t } = useTranslation();
  const branches = useBranches() ?? [];
  const filteredBranchId = useBranchId();
  const teachers = useTeachers({ active: true });
  const [clashes, setClashes] = useState<Clash[]>([]);

  const form = useEndpointForm(group ? 'updateGroup' : 'createGroup', {
    values: {
      id: group?.id,
      name: group?.name ?? '',
      branchId: group?.branchId ?? filteredBranchId ?? branches[0]?.id ?? '',
      teacherId: group?.teacherId ?? '',
      capacity: group?.capacity ?? USUAL_CAPACITY,
      moveLessons: true,
    },
    onRefused(refusal) {
      setClashes(clashesOf(refusal));
      return refusal.code === 'lesson_clash';
    },
    onSaved(saved) {
      toast(t(group ? 'common.saved' : 'groups.created'));
      if (group) navigation.goBack();
      else navigation.replace('GroupDetail', { groupId: saved.id });
    },
  });
  const { branchId = '', teacherId, moveLessons } = useWatch({ control: form.control });
  const teacherName = teachers?.find(({ id }) => id === teacherId)?.name;
  const changesHands = group && teacherId !== group.teacherId && group.schedule.length > 0;

  return (
    <FormScreen
      form={form}
      title={t(group ? 'groups.editTitle' : 'groups.newTitle')}
      subtitle={group?.name ?? branches.find(({ id }) => id === branchId)?.name}
      submit={{ label: t(group ? 'common.save' : 'groups.create') }}
    >
      <FormText
        form={form}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.namePlaceholder')}
      />
      {branches.length > 1 && (
        <FormSelect
          form={form}
          name="branchId"
          label={t('common.branch')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <FormSelect
        form={form}
        name="teacherId"
        label={t('common.teacher')}
        valueLabel={teacherName ?? group?.teacherName}
        loading={!teachers}
        emptyText={t('groups.noTeachers')}
        options={(teachers ?? [])
          .filter(({ branchIds }) => branchIds.includes(branchId))
          .map(({ id, name }) => ({ value: id, label: name }))}
      />
      {changesHands && (
        <Card>
          <FormSwitch
            form={form}
            name="moveLessons"
            label={t('groups.moveLessons')}
            hint={
              moveLessons
                ? t('groups.moveLessonsOn', { name: teacherName })
                : t('groups.moveLessonsOff', { name: group.teacherName })
            }
          />
        </Card>
      )}
      <ClashList
        title={t('groups.clashes', { name: teacherName })}
        clashes={clashes.filter(({ resourceId }) => moveLessons && resourceId === teacherId)}
      />
      <FormStepper
        form={form}
        name="capacity"
        label={t('groups.capacity')}
        hint={group && t('groups.membersNow', { count: group.members.length })}
        min={1}
        max={LIMITS.groupSize}
      />
    </FormScreen>
  );
}
