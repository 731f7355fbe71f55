import { isStaff } from '@kursiva/core/contract/endpoint';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedRead } from '@/api/usePagedRead';
import { useDisabledReason } from '@/api/useWrite';
import {
  Avatar,
  Chip,
  ChipRow,
  IconButton,
  ListRow,
  Row,
  Screen,
  SearchField,
  Stack,
  type EmptyStateProps,
} from '@/components';
import { PagedList } from '@/components/data';
import { space } from '@/constants/theme';
import { BranchFilter } from '@/features/institution/BranchFilter';
import { useBranchId } from '@/features/institution/useBranches';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useMembership } from '@/store/session';
import { DebtBadge } from './DebtBadge';
import { useStudentLine } from './useStudentLine';

export function StudentsScreen({ navigation }: ScreenProps<'Students'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const studentLine = useStudentLine();
  const manages = isStaff(useMembership().role);
  const disabledReason = useDisabledReason('createStudent');
  const [search, setSearch] = useState('');
  const [active, setActive] = useState(true);
  const q = search.trim() || undefined;
  const students = usePagedRead(
    'listStudents',
    { q, active, branchId: useBranchId() },
    { debounceMs: q ? 200 : 0, keepPrevious: true },
  );
  const count = students.data?.total;
  const add = () => navigation.navigate('StudentEditor');

  function emptyState(): EmptyStateProps {
    if (q)
      return { icon: 'search', text: t('students.noMatch'), detail: t('students.noMatchDetail') };
    if (!active) return { icon: 'exit-outline', text: t('students.nobodyLeft') };
    if (!manages) return { icon: 'people-outline', text: t('students.noneTaught') };
    return {
      icon: 'people-outline',
      text: t('students.empty'),
      action: { label: t('students.add'), icon: 'add', disabledReason, onPress: add },
    };
  }

  return (
    <Screen
      scroll={false}
      flush
      title={t('navigation.students')}
      subtitle={
        count === undefined ? ' ' : t('students.total', { count, total: format.count(count) })
      }
      filter={manages && <BranchFilter />}
    >
      <Row gap={space.small} style={styles.search}>
        <Stack grow>
          <SearchField value={search} onChange={setSearch} placeholder={t('students.search')} />
        </Stack>
        {manages && (
          <IconButton variant="primary" icon="add" label={t('students.new')} onPress={add} />
        )}
      </Row>
      <PagedList
        read={students}
        keyOf={({ id }) => id}
        empty={emptyState()}
        header={
          manages && (
            <ChipRow>
              <Chip
                label={t('students.enrolled')}
                selected={active}
                onPress={() => setActive(true)}
              />
              <Chip
                label={t('students.thoseWhoLeft')}
                selected={!active}
                onPress={() => setActive(false)}
              />
            </ChipRow>
          )
        }
        renderItem={(student) => (
          <ListRow
            leading={<Avatar name={student.name} />}
            title={student.name}
            subtitle={studentLine(student)}
            trailing={student.overdueKurus ? <DebtBadge kurus={student.overdueKurus} /> : null}
            onPress={() => navigation.navigate('StudentFile', { studentId: student.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter },
});
