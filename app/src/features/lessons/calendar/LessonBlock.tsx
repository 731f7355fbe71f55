import type { Lesson } from '@kursiva/core/contract/lessonRecords';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '@/components';
import { colors, radius, space, tones } from '@/constants/theme';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { placeOf, type Scale } from './scale';
import type { Block } from './timetable';

const LOOKS = {
  done: { tone: 'neutral', icon: 'checkmark' },
  makeup: { tone: 'warning', icon: 'repeat' },
  group: { tone: 'info', icon: 'people' },
  private: { tone: 'accent', icon: undefined },
} as const;

/** A lesson that has ended without marks keeps its colour, and says so in red. */
const UNMARKED = { tone: 'danger', icon: 'alert-circle' } as const;

/** From these lengths a block has room for a second and a third line. */
const MINUTES_FOR = { detail: 30, time: 45, longTitle: 75 };

function kindOf(lesson: Lesson) {
  if (lesson.status === 'done') return 'done';
  if (lesson.makeupOfId) return 'makeup';
  return lesson.groupId ? 'group' : 'private';
}

interface LessonBlockProps {
  block: Block;
  scale: Scale;
  hasEnded: boolean;
  /** In a room's week the room is known, and the teacher is not. */
  namesTeacher: boolean;
}

export function LessonBlock({ block, scale, hasEnded, namesTeacher }: LessonBlockProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { lesson } = block;
  const minutes = block.to - block.from;
  const { top, height } = placeOf(scale, block);
  const kind = kindOf(lesson);
  const isUnmarked = kind !== 'done' && hasEnded && lesson.roster.length > 0;
  const paint = tones[LOOKS[kind].tone];
  const { tone, icon } = isUnmarked ? UNMARKED : LOOKS[kind];

  const title = format.studentName(lesson.title);
  const time = format.timeRange(lesson.start, lesson.durationMin);
  const seats = lesson.groupCapacity !== null && `${lesson.roster.length}/${lesson.groupCapacity}`;
  const note = lesson.makeupOfId ? t('lessonRow.makeup') : seats;
  const detail = dotted(note, namesTeacher ? lesson.teacherName : lesson.room);
  const warning = isUnmarked && t('calendar.unmarked');
  const state = kind === 'done' ? t('lessonRow.done') : warning;
  const spoken = [
    title,
    `${format.weekday(lesson.start)} ${time}`,
    lesson.teacherName,
    lesson.room,
    note,
    state,
  ];
  const mark = icon && <Icon name={icon} size={12} tone={tone} />;
  const isBrief = minutes < MINUTES_FOR.detail;

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('LessonDetail', { lessonId: lesson.id })}
      style={[
        styles.block,
        isBrief && styles.brief,
        {
          top: top + 1.5,
          height: Math.max(height - 2, 4),
          borderLeftColor: paint.text,
          backgroundColor: kind === 'done' ? colors.card : paint.tint,
        },
      ]}
    >
      <Row gap={3}>
        {isBrief && mark}
        <Text
          variant="tag"
          numberOfLines={minutes < MINUTES_FOR.longTitle ? 1 : 2}
          style={styles.title}
        >
          {title}
        </Text>
      </Row>
      {!isBrief && (
        <Row gap={3}>
          {mark}
          <Text variant="caption" tone={tone} numberOfLines={1}>
            {warning || detail || time}
          </Text>
        </Row>
      )}
      {minutes >= MINUTES_FOR.time && (isUnmarked || detail !== '') && (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {time}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    left: 2,
    right: 2,
    paddingTop: 3,
    paddingLeft: 6,
    paddingRight: space.hair,
    borderRadius: radius.tag,
    borderLeftWidth: 3,
    overflow: 'hidden',
    outlineOffset: -1,
  },
  brief: { justifyContent: 'center', paddingTop: 0 },
  title: { fontSize: 12 },
});
