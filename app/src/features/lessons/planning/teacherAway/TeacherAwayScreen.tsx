import { localDate } from '@kursiva/core/contract/fields';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/api/useRead';
import { LoadedScreen } from '@/components/data';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/store/clock';
import { AbsenceForm } from './AbsenceForm';
import { HandoverForm } from './HandoverForm';

export function TeacherAwayScreen({ route }: ScreenProps<'TeacherAway'>) {
  const { t } = useTranslation();
  const { teacherId, date, handover } = route.params;
  const { today } = useNow();
  const read = useRead('getTeacher', { id: teacherId });
  return (
    <LoadedScreen
      read={read}
      title={t(handover ? 'planning.handover.title' : 'planning.away.title')}
    >
      {(teacher) =>
        handover ? (
          <HandoverForm teacher={teacher} />
        ) : (
          <AbsenceForm teacher={teacher} date={localDate.safeParse(date).data ?? today} />
        )
      }
    </LoadedScreen>
  );
}
