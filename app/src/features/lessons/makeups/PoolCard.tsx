import type { Teacher } from '@kursiva/core/contract/institution';
import type { PoolEntry } from '@kursiva/core/contract/makeups';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDisabledReason } from '@/api/useWrite';
import {
  Avatar,
  Button,
  Card,
  Divider,
  IconButton,
  ListRow,
  Row,
  Stack,
  Text,
  useIsWide,
} from '@/components';
import { space } from '@/constants/theme';
import { useMembership } from '@/store/session';
import { ApproveButton } from './ApproveButton';
import { editorParamsFor } from './entries';
import { AgeTag, MakeupTag } from './MakeupTag';
import { useMakeupWords } from './useMakeupWords';

interface PoolCardProps {
  entry: PoolEntry;
  /** Undefined while loading, and for a teacher's own pool. */
  activeTeachers: Teacher[] | undefined;
  onOpen: () => void;
  onPropose: () => void;
}

export function PoolCard({ entry, activeTeachers, onOpen, onPropose }: PoolCardProps) {
  const { t } = useTranslation();
  const words = useMakeupWords();
  const navigation = useNavigation();
  const teaches = useMembership().role === 'teacher';
  const disabled = Boolean(useDisabledReason('createLessons'));
  const isWide = useIsWide();
  const { lostLesson, items, firstFreeSlot } = entry;
  const [item] = items;
  const title = words.title(entry);
  const hasTeacherLeft = activeTeachers?.every(
    ({ id, branchIds }) => id !== lostLesson.teacherId || !branchIds.includes(lostLesson.branchId),
  );

  function standing() {
    if (item.proposal && !teaches) {
      return {
        label: t('makeups.proposal.by', { name: lostLesson.teacherName }),
        value: words.slot(item.proposal),
      };
    }
    if (item.status === 'open' && !firstFreeSlot && hasTeacherLeft) {
      return {
        label: t('makeups.teacherLeft', { name: lostLesson.teacherName }),
        value: t('makeups.chooseTeacher'),
      };
    }
    return (
      words.progress(item) ?? {
        label: t('makeups.firstFree', { count: items.length }),
        value: firstFreeSlot ? words.slot(firstFreeSlot) : t('makeups.noneFree'),
      }
    );
  }

  function nextStep() {
    if (teaches) {
      const variant = item.proposal ? 'secondary' : 'primary';
      const label = t(item.proposal ? 'makeups.change' : 'makeups.propose');
      return (
        <Button small variant={variant} label={label} disabled={disabled} onPress={onPropose} />
      );
    }
    // The key keeps a write under way from passing to another entry when the list recycles this card.
    if (item.proposal)
      return <ApproveButton key={entry.id} entry={entry} start={item.proposal.start} />;
    const schedule = () => navigation.navigate('LessonEditor', editorParamsFor(entry));
    return <Button small label={t('makeups.schedule')} disabled={disabled} onPress={schedule} />;
  }

  const { label, value } = standing();
  return (
    <Card aria-label={title} style={isWide && styles.singleRow}>
      <Stack grow={isWide}>
        <ListRow
          bare
          leading={<Avatar name={title} icon={lostLesson.groupId ? 'people' : undefined} />}
          title={title}
          subtitle={words.loss(item)}
          trailing={item.status === 'open' ? <AgeTag item={item} /> : <MakeupTag item={item} />}
          onPress={onOpen}
        />
      </Stack>
      {!isWide && <Divider />}
      <Row grow={isWide} gap={space.hair}>
        <Stack grow gap={0}>
          <Text variant="small" tone="secondary">
            {label}
          </Text>
          {value ? <Text variant="strong">{value}</Text> : null}
        </Stack>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={onOpen}
        />
        {item.status === 'open' && nextStep()}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
});
