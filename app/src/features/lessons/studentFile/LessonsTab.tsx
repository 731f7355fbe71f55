import { isStaff } from '@kursiva/core/contract/endpoint';
import type { Student } from '@kursiva/core/contract/students';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedRead } from '@/api/usePagedRead';
import { Chip, IconButton, Notice, Row, ScreenBody } from '@/components';
import { PagedList } from '@/components/data';
import { space } from '@/constants/theme';
import { useMembership } from '@/store/session';
import { LessonRow } from '../LessonRow';

const PERIODS = ['upcoming', 'past'] as const;

export function LessonsTab({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const studentId = student.id;
  const lists = {
    upcoming: usePagedRead('listStudentLessons', { id: studentId, when: 'upcoming' }),
    past: usePagedRead('listStudentLessons', { id: studentId, when: 'past' }),
  };
  const owed = usePagedRead('listMakeups', { studentId, status: 'open' }, { all: true });
  const owedCount = owed.data?.items.length ?? 0;
  const [chosen, setChosen] = useState<(typeof PERIODS)[number]>();
  const hasOnlyPast = lists.upcoming.data?.items.length === 0 && lists.past.data?.items.length;
  const when = chosen ?? (hasOnlyPast ? 'past' : 'upcoming');

  return (
    <ScreenBody flush scroll={false}>
      <PagedList
        read={lists[when]}
        keyOf={({ id }) => id}
        renderItem={(lesson) => <LessonRow lesson={lesson} studentId={studentId} />}
        empty={{ icon: 'calendar-clear-outline', text: t(`lessons.file.none.${when}`) }}
        header={
          <>
            {owedCount > 0 && (
              <Notice
                tone="warning"
                icon="repeat"
                title={t('lessons.file.owed', { count: owedCount })}
                onPress={() => navigation.navigate('MakeupPool', { studentId })}
              />
            )}
            <Row gap={space.small}>
              <Row grow gap={space.small}>
                {PERIODS.map((period) => (
                  <Chip
                    key={period}
                    label={t(`lessons.file.${period}`)}
                    selected={period === when}
                    onPress={() => setChosen(period)}
                  />
                ))}
              </Row>
              {isStaff(role) && student.active && (
                <IconButton
                  variant="primary"
                  icon="add"
                  label={t('lessonEditor.newTitle')}
                  onPress={() => navigation.navigate('LessonEditor', { studentId })}
                />
              )}
            </Row>
          </>
        }
      />
    </ScreenBody>
  );
}
