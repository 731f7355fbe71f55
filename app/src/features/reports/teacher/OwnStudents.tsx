import type { TeacherHome } from '@kursiva/core/contract/homes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Row, SectionHeader } from '@/components';
import { space } from '@/constants/theme';
import { EmptySection } from '../EmptySection';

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
        <Row wrap gap={0} style={styles.names}>
          {students.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              onPress={() => navigation.navigate('StudentFile', { studentId: id })}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  names: { columnGap: space.small },
});
