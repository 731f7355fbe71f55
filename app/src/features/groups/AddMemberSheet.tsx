import type { Group } from '@kursiva/core/contract/groups';
import { clashesOf } from '@kursiva/core/contract/lessonRecords';
import type { Refusal } from '@kursiva/core/contract/refusal';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { useWrite } from '@/api/useWrite';
import {
  Avatar,
  Button,
  EmptyState,
  Icon,
  ListRow,
  Notice,
  SearchField,
  Sheet,
  Skeleton,
  Text,
  toast,
} from '@/components';
import { Loaded } from '@/components/data';
import { ClashList } from '@/features/lessons/ClashList';
import { useFormat } from '@/i18n/useFormat';

/** Few enough that a refusal above them is never scrolled out of sight. */
const MOST_SHOWN = 5;

export function AddMemberSheet({ group, onClose }: { group: Group; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [q, setQ] = useState('');
  const [triedName, setTriedName] = useState('');
  const [refusal, setRefusal] = useState<Refusal>();
  const { id: groupId, memberIds, capacity } = group;
  const limit = memberIds.length + MOST_SHOWN + 1;
  const students = useRead('listStudents', { q, limit }, { debounceMs: 200, keepPrevious: true });
  const join = useWrite('addGroupMember', { onRefused: setRefusal });

  async function add({ id: studentId, name }: { id: string; name: string }) {
    setTriedName(name);
    setRefusal(undefined);
    if (!(await join.send({ id: groupId, studentId }))) return;
    toast(t('groups.joined', { name }));
    onClose();
    navigation.navigate('PlanEditor', { studentId, groupId });
  }

  function raiseCapacity() {
    onClose();
    navigation.navigate('GroupEditor', { groupId });
  }

  function enrol() {
    onClose();
    navigation.navigate('StudentEditor');
  }

  function listOthers({ items }: { items: { id: string; name: string }[] }) {
    const others = items.filter(({ id }) => !memberIds.includes(id));
    return (
      <>
        {others.slice(0, MOST_SHOWN).map((student) => (
          <ListRow
            key={student.id}
            bare
            leading={<Avatar name={student.name} />}
            title={student.name}
            aria-label={t('groups.addNamed', { name: student.name })}
            trailing={<Icon name="add-circle-outline" size={26} />}
            onPress={() => join.busy || add(student)}
          />
        ))}
        {others.length > MOST_SHOWN && (
          <Text variant="small" tone="secondary" align="center">
            {t('groups.moreStudents')}
          </Text>
        )}
        {others.length === 0 && (
          <EmptyState
            icon="search"
            text={t('groups.noStudents')}
            action={{ label: t('groups.newStudent'), variant: 'secondary', onPress: enrol }}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title={t('groups.addMember')}
      subtitle={`${group.name} · ${t('groups.seats', { taken: memberIds.length, capacity })}`}
      onClose={onClose}
    >
      <SearchField value={q} onChange={setQ} label={t('groups.searchStudents')} />
      {refusal?.code === 'lesson_clash' && (
        <ClashList clashes={clashesOf(refusal)} title={t('groups.clashes', { name: triedName })} />
      )}
      {refusal && refusal.code !== 'lesson_clash' && (
        <Notice tone="danger" text={format.refusal(refusal)}>
          {refusal.code === 'group_full' && (
            <Button
              small
              variant="secondary"
              label={t('groups.raiseCapacity')}
              onPress={raiseCapacity}
            />
          )}
        </Notice>
      )}
      <Loaded read={students} skeleton={<Skeleton rows={MOST_SHOWN} height={44} />}>
        {listOthers}
      </Loaded>
    </Sheet>
  );
}
