import { useTranslation } from 'react-i18next';
import { useDisabledReason } from '@/api/useWrite';
import { Button, Screen, Segmented } from '@/components';
import type { ScreenProps } from '@/navigation/routes';
import { useShowsBack } from '@/navigation/useShowsBack';
import { useMembership } from '@/store/session';
import { BranchList } from './BranchList';
import { ManagerList } from './ManagerList';
import { TeacherList } from './TeacherList';

const SECTIONS = [
  { value: 'teachers', List: TeacherList, editor: 'TeacherEditor', write: 'createTeacher' },
  { value: 'managers', List: ManagerList, editor: 'ManagerEditor', write: 'createInvitation' },
  { value: 'branches', List: BranchList, editor: 'BranchEditor', write: 'createBranch' },
] as const;

export function StaffAndBranchesScreen({ route, navigation }: ScreenProps<'StaffAndBranches'>) {
  const { t } = useTranslation();
  const { role, institution } = useMembership();
  const showsBack = useShowsBack();
  const sections = SECTIONS.filter(({ value }) => role === 'owner' || value !== 'managers');
  const section = sections.find(({ value }) => value === route.params?.section) ?? SECTIONS[0];
  const disabledReason = useDisabledReason(section.write);

  return (
    <Screen
      back={showsBack}
      title={t('navigation.staff')}
      subtitle={institution.name}
      footer={
        role === 'owner' && (
          <Button
            icon="add"
            label={t(`institution.${section.value}.add`)}
            disabledReason={disabledReason}
            onPress={() => navigation.navigate(section.editor)}
          />
        )
      }
    >
      <Segmented
        label={t('navigation.staff')}
        options={sections.map(({ value }) => ({ value, label: t(`institution.${value}.title`) }))}
        value={section.value}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      <section.List />
    </Screen>
  );
}
