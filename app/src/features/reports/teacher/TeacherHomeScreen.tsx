import { useRead } from '@/api/useRead';
import { space } from '@/constants/theme';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { HomeScreen } from '../HomeScreen';
import { TwoPanes } from '../layout';
import { NextLessonCard } from './NextLessonCard';
import { OwnStudents } from './OwnStudents';
import { TeacherDay } from './TeacherDay';
import { TeacherWeek } from './TeacherWeek';

export function TeacherHomeScreen() {
  const format = useFormat();
  const { today } = useNow();
  const read = useRead('getTeacherHome', {});
  return (
    <HomeScreen read={read} subtitle={format.day(today)}>
      {(home) => (
        <TwoPanes
          gap={space.section}
          first={
            <>
              <NextLessonCard lessons={home.lessons} />
              <TeacherDay home={home} />
            </>
          }
          second={
            <>
              <TeacherWeek lessons={home.lessons} />
              <OwnStudents students={home.students} />
            </>
          }
        />
      )}
    </HomeScreen>
  );
}
