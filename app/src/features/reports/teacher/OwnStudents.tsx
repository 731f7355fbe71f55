import type { TeacherHome } from '@kursiva/core/contract/homes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip, SectionHeader } from '@/components';
import { EmptySection } from '../EmptySection';
import { ChipCloud } from '../layout';

export function OwnStudents({ students }: Pick<TeacherHome, 'students'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('homes.teacher.students')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Students') }}
      />
      {students.length === 0 ? (
        <EmptySection text={t('homes.teacher.noStudents')} />
      ) : (
        <ChipCloud>
          {students.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              onPress={() => navigation.navigate('StudentFile', { studentId: id })}
            />
          ))}
        </ChipCloud>
      )}
    </>
  );
}
