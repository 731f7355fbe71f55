import type { GroupDetail, GroupScheduleEntry } from '@kursiva/core/contract/groups';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, SectionHeader, Tag, TimeBox } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';

export function GroupSchedule({ group }: { group: GroupDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: groupId, branchId, teacherId } = group;
  const plan = () => navigation.navigate('LessonEditor', { groupId, branchId, teacherId });
  return (
    <>
      <SectionHeader
        title={t('groups.schedule')}
        action={{ icon: 'add', label: t('groups.planLessons'), onPress: plan }}
      />
      {group.schedule.length === 0 && (
        <ListRow
          icon="calendar-outline"
          title={t('groups.noLessons')}
          subtitle={t('groups.noLessonsDetail')}
          onPress={plan}
        />
      )}
      {group.schedule.map((entry) => (
        <ScheduleRow key={entry.lessonId} entry={entry} usualTeacher={group.teacherName} />
      ))}
    </>
  );
}

function ScheduleRow({ entry, usualTeacher }: { entry: GroupScheduleEntry; usualTeacher: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { today } = useNow();
  const { start, lessons, teacherName } = entry;
  const isWeekly = lessons > 1;
  const facts = [
    isWeekly && `${format.shortDate(start, today)} – ${format.shortDate(entry.lastStart, today)}`,
    t('common.lessons', { count: lessons }),
    entry.room,
    teacherName !== usualTeacher && teacherName,
  ];
  return (
    <ListRow
      leading={<TimeBox time={format.time(start)} caption={format.duration(entry.durationMin)} />}
      title={
        isWeekly
          ? t('groups.everyWeek', { weekday: format.weekday(start) })
          : format.relativeDay(start, today)
      }
      subtitle={dotted(...facts)}
      trailing={entry.isMakeup && <Tag tone="warning" label={t('groups.makeup')} />}
      onPress={() => navigation.navigate('LessonDetail', { lessonId: entry.lessonId })}
    />
  );
}
