import { isStaff } from '@kursiva/core/contract/endpoint';
import type { Student } from '@kursiva/core/contract/students';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { skip, useRead } from '@/api/useRead';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Card, EmptyState, ScreenBody, SectionHeader, Skeleton, Text } from '@/components';
import { Loaded } from '@/components/data';
import { AppAccess } from '@/features/access/invitations/AppAccess';
import { useMembership } from '@/store/session';
import { ParentCard } from './ParentCard';

export function ParentsTab({ student }: { student: Student }) {
  const studentId = student.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const manages = isStaff(useMembership().role);
  const disabledReason = useDisabledReason('createParent');
  const parents = useRead('listParents', { studentId });
  const invitations = useRead('listInvitations', manages ? { studentId } : skip).data?.items;
  const edit = (parentId?: string) => navigation.navigate('ParentEditor', { studentId, parentId });
  const add = {
    icon: 'add',
    label: t('students.parents.add'),
    disabledReason,
    onPress: edit,
  } as const;

  return (
    <ScreenBody onRefresh={parents.refresh} refreshing={parents.refreshing}>
      <Loaded read={parents} skeleton={<Skeleton rows={2} />}>
        {({ items }) => (
          <>
            {items.map((parent) => (
              <ParentCard
                key={parent.id}
                parent={parent}
                invitations={invitations}
                onEdit={() => edit(parent.id)}
              />
            ))}
            {items.length === 0 ? (
              <EmptyState
                icon="people-outline"
                text={t('students.parents.empty')}
                detail={manages ? t('students.parents.emptyDetail') : undefined}
                action={manages && add}
              />
            ) : (
              manages && <Button small variant="secondary" {...add} />
            )}
            {invitations && (
              <>
                <SectionHeader title={t('students.parents.ownAccess')} />
                <Card aria-label={student.name}>
                  <AppAccess role="student" person={student} invitations={invitations} />
                  <Text variant="small" tone="secondary">
                    {t('students.parents.ownAccessHint')}
                  </Text>
                </Card>
              </>
            )}
          </>
        )}
      </Loaded>
    </ScreenBody>
  );
}
