import type { Group } from '@kursiva/core/contract/groups';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow, ProgressBar, Row, Text } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/store/clock';
import { SeatsTag } from './SeatsTag';

interface GroupCardProps {
  group: Group;
  branchName?: string;
  onPress: () => void;
}

export function GroupCard({ group, branchName, onPress }: GroupCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useNow();
  const { capacity, nextLessonAt } = group;
  const taken = group.memberIds.length;
  return (
    <Card onPress={onPress}>
      <ListRow
        bare
        leading={<Avatar icon="people" />}
        title={group.name}
        subtitle={dotted(group.teacherName, branchName)}
        trailing={
          <Text variant="strong" tabular>
            {t('groups.seats', { taken, capacity })}
          </Text>
        }
      />
      <ProgressBar value={taken / capacity} />
      <Row>
        <Text grow variant="small" tone="secondary">
          {nextLessonAt
            ? t('groups.nextLesson', { when: format.relativeDateTime(nextLessonAt, today) })
            : t('groups.noLessons')}
        </Text>
        <SeatsTag group={group} />
      </Row>
    </Card>
  );
}
