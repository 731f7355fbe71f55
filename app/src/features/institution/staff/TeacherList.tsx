import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Avatar, EmptyState, ListRow, SectionHeader, Tag } from '@/components';
import { Loaded } from '@/components/data';
import { BranchFilter } from '../BranchFilter';
import { useBranchId, useBranchNames } from '../useBranches';

export function TeacherList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const branchNames = useBranchNames();
  const teachers = usePagedRead(
    'listTeachers',
    { branchId: useBranchId() },
    { all: true, keepPrevious: true },
  );
  return (
    <Loaded read={teachers}>
      {({ items }) => (
        <>
          <SectionHeader
            title={t('institution.teachers.count', {
              count: items.filter(({ active }) => active).length,
            })}
            trailing={<BranchFilter />}
          />
          {items.length === 0 && (
            <EmptyState
              icon="school-outline"
              text={t('institution.teachers.empty')}
              detail={t('institution.teachers.emptyDetail')}
            />
          )}
          {[...items]
            .sort((one, other) => Number(other.active) - Number(one.active))
            .map(({ id, name, branchIds, active }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={branchNames(branchIds)}
                trailing={!active && <Tag label={t('institution.teachers.inactive')} />}
                onPress={() => navigation.navigate('TeacherDetail', { teacherId: id })}
              />
            ))}
        </>
      )}
    </Loaded>
  );
}
