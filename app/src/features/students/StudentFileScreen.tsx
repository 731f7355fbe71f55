import { isStaff } from '@kursiva/core/contract/endpoint';
import { formatMoney } from '@kursiva/core/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRead } from '@/api/useRead';
import { useWrite } from '@/api/useWrite';
import { Button, Notice, Screen, Stack, toast } from '@/components';
import { LoadedScreen } from '@/components/data';
import { space } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routes';
import { useMembership } from '@/store/session';
import { StudentActions } from './StudentActions';
import { StudentFileTabs } from './StudentFileTabs';
import { useStudentLine } from './useStudentLine';

function BringBackButton({ id }: { id: string }) {
  const { t } = useTranslation();
  const { send, ...state } = useWrite('updateStudent');

  async function bringBack() {
    if (await send({ id, active: true })) toast(t('students.broughtBack'));
  }

  return (
    <Button
      small
      variant="secondary"
      label={t('students.bringBack')}
      onPress={bringBack}
      {...state}
    />
  );
}

export function StudentFileScreen({ route, navigation }: ScreenProps<'StudentFile'>) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const studentLine = useStudentLine();
  const manages = isStaff(useMembership().role);
  const read = useRead('getStudent', { id: studentId });

  return (
    <LoadedScreen read={read} title={t('common.student')}>
      {(student) => (
        <Screen
          back
          scroll={false}
          flush
          title={student.name}
          subtitle={studentLine(student)}
          actions={manages && <StudentActions student={student} />}
        >
          {!student.active && (
            <Stack style={styles.notice}>
              <Notice tone="neutral" icon="exit-outline" title={t('students.hasLeft')}>
                {manages && <BringBackButton id={studentId} />}
              </Notice>
            </Stack>
          )}
          {student.overdueKurus ? (
            <Stack style={styles.notice}>
              <Notice
                tone="danger"
                icon="alert-circle"
                title={t('students.overdueAmount', { amount: formatMoney(student.overdueKurus) })}
                onPress={() =>
                  navigation.navigate('StudentFile', { studentId, screen: 'StudentPlan' })
                }
              />
            </Stack>
          ) : null}
          <StudentFileTabs student={student} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.gutter },
});
