import type { Student } from '@kursiva/core/contract/students';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, ListRow, Sheet } from '@/components';

export function StudentActions({ student }: { student: Student }) {
  const { id: studentId, branchId, name, branchName, active } = student;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);

  const closeAnd = (go: () => void) => () => {
    setOpen(false);
    go();
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={name}
        subtitle={branchName}
        leading={<Avatar name={name} />}
        onClose={() => setOpen(false)}
      >
        {active && (
          <ListRow
            icon="calendar-outline"
            title={t('students.planLesson')}
            onPress={closeAnd(() => navigation.navigate('LessonEditor', { studentId, branchId }))}
          />
        )}
        <ListRow
          icon="create-outline"
          title={t('students.edit')}
          onPress={closeAnd(() => navigation.navigate('StudentEditor', { studentId }))}
        />
        {active && (
          <ListRow
            icon="exit-outline"
            title={t('students.leaving.title')}
            onPress={closeAnd(() => navigation.navigate('StudentLeaving', { studentId }))}
          />
        )}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('students.deleting.title')}
          onPress={closeAnd(() =>
            navigation.navigate('StudentLeaving', { studentId, erase: true }),
          )}
        />
      </Sheet>
    </>
  );
}
