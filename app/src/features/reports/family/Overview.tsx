import type { StudentOverview } from '@kursiva/core/contract/homes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SectionHeader, useIsWide } from '@/components';
import { space } from '@/constants/theme';
import { BalanceCard } from '@/features/billing/BalanceCard';
import { AttendanceCard } from '@/features/lessons/AttendanceCard';
import { LessonRow } from '@/features/lessons/LessonRow';
import { dotted } from '@/i18n/dotted';
import { EmptySection } from '../EmptySection';
import { TwoPanes } from '../layout';

interface OverviewProps {
  student: StudentOverview;
  /** Further sections. */
  children?: ReactNode;
}

function MakeupsOwed({ student }: OverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { open, scheduled } = student.makeups;
  if (open + scheduled === 0) return null;
  const states = dotted(
    open > 0 && t('homes.family.makeupsOpen', { count: open }),
    scheduled > 0 && t('homes.family.makeupsScheduled', { count: scheduled }),
  );
  return (
    <Notice
      tone="warning"
      icon="repeat"
      title={t('homes.family.makeupsOwed', { count: open + scheduled })}
      text={states}
      onPress={() => navigation.navigate('MakeupPool', { studentId: student.id })}
    />
  );
}

/** One student at a glance, for their parent or for themself. */
export function Overview({ student, children }: OverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();

  const balance = <BalanceCard studentId={student.id} balance={student.balance} />;
  const lessons = (
    <>
      <SectionHeader
        title={t('homes.family.upcoming')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('FamilyLessons', { when: 'upcoming' }),
        }}
      />
      {student.upcoming.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} studentId={student.id} />
      ))}
      {student.upcoming.length === 0 && <EmptySection text={t('homes.family.nothingUpcoming')} />}
      <MakeupsOwed student={student} />
    </>
  );
  const details = (
    <>
      {children}
      <SectionHeader title={t('homes.family.attendance')} />
      <AttendanceCard
        summary={student.attendance}
        onPress={() => navigation.navigate('FamilyLessons', { when: 'past' })}
      />
    </>
  );

  return (
    <TwoPanes
      gap={space.section}
      first={
        <>
          {balance}
          {isWide ? details : lessons}
        </>
      }
      second={isWide ? lessons : details}
    />
  );
}
