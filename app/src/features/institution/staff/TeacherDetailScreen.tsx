import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import {
  Avatar,
  CallButton,
  Card,
  Divider,
  IconButton,
  ListRow,
  Notice,
  Screen,
  SectionHeader,
} from '@/components';
import { LoadedScreen } from '@/components/data';
import { AppAccess } from '@/features/access/invitations/AppAccess';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { useMembership } from '@/store/session';
import { useBranchNames } from '../useBranches';
import { TeacherActivation } from './TeacherActivation';

export function TeacherDetailScreen({ route, navigation }: ScreenProps<'TeacherDetail'>) {
  const { teacherId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const branchNames = useBranchNames();
  const isOwner = useMembership().role === 'owner';
  const read = useRead('getTeacher', { id: teacherId });
  const invitations = useRead('listInvitations', isOwner ? { personId: teacherId } : skip).data
    ?.items;

  return (
    <LoadedScreen read={read} title={t('common.teacher')}>
      {(teacher) => (
        <Screen
          back
          title={teacher.name}
          subtitle={t('common.teacher')}
          actions={
            isOwner && (
              <IconButton
                icon="create-outline"
                label={t('common.edit')}
                onPress={() => navigation.navigate('TeacherEditor', { teacherId })}
              />
            )
          }
        >
          {!teacher.active && (
            <Notice tone="neutral" text={t('institution.teachers.inactiveDetail')} />
          )}
          <Card>
            <ListRow
              bare
              leading={<Avatar name={teacher.name} />}
              title={teacher.phone ? format.phone(teacher.phone) : t('common.noPhone')}
              subtitle={branchNames(teacher.branchIds)}
              trailing={<CallButton name={teacher.name} phone={teacher.phone} />}
            />
            {teacher.active && invitations && (
              <>
                <Divider />
                <AppAccess role="teacher" person={teacher} invitations={invitations} />
              </>
            )}
          </Card>
          {teacher.active && (
            <>
              <SectionHeader title={t('navigation.lessons')} />
              <ListRow
                icon="calendar-outline"
                title={t('institution.teachers.week')}
                subtitle={t('institution.teachers.weekHint')}
                onPress={() => navigation.navigate('Calendar', { teacherId })}
              />
              <ListRow
                icon="medkit-outline"
                title={t('institution.teachers.away')}
                subtitle={t('institution.teachers.awayHint')}
                onPress={() => navigation.navigate('TeacherAway', { teacherId })}
              />
              <ListRow
                icon="swap-horizontal-outline"
                title={t('institution.teachers.handOver')}
                subtitle={t('institution.teachers.handOverHint')}
                onPress={() => navigation.navigate('TeacherAway', { teacherId, handover: true })}
              />
            </>
          )}
          {isOwner && <TeacherActivation teacher={teacher} />}
        </Screen>
      )}
    </LoadedScreen>
  );
}
