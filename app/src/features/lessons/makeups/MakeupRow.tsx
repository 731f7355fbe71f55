import type { MakeupItem } from '@kursiva/core/contract/lessonRecords';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '@/components';
import { dotted } from '@/i18n/dotted';
import { useFormat } from '@/i18n/useFormat';
import { MakeupTag } from './MakeupTag';
import { useMakeupWords } from './useMakeupWords';

interface MakeupRowProps {
  item: MakeupItem;
  /** Also says which lesson was lost, for a list of several lessons' items. */
  withLoss?: boolean;
  onPress?: () => void;
}

export function MakeupRow({ item, withLoss, onPress }: MakeupRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useMakeupWords();
  const name = format.studentName(item.studentName);
  const progress = words.progress(item);
  const standing = progress ? dotted(progress.label, progress.value) : t('makeups.notScheduled');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={withLoss ? `${words.loss(item)}\n${standing}` : standing}
      trailing={<MakeupTag item={item} />}
      onPress={onPress}
    />
  );
}
