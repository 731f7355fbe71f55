import type { PoolEntry } from '@kursiva/core/contract/makeups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { ReasonSheet } from '@/components/form';
import { itemIdsOf } from './entries';
import { ItemChoice } from './ItemChoice';
import { useMakeupWords } from './useMakeupWords';

export function CloseSheet({ entry, onClose }: { entry: PoolEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const words = useMakeupWords();
  const [itemIds, setItemIds] = useState(itemIdsOf(entry));
  const count = itemIds.length;
  return (
    <ReasonSheet
      endpoint="closeMakeups"
      input={{ itemIds }}
      title={t('makeups.close.action')}
      subtitle={words.title(entry)}
      message={t('makeups.close.message', { count })}
      suggestions={[t('makeups.close.notWanted'), t('makeups.close.noTime')]}
      submitLabel={t('makeups.close.submit', { count })}
      onDone={() => toast(t('makeups.close.done', { count }))}
      onClose={onClose}
    >
      <ItemChoice items={entry.items} value={itemIds} onChange={setItemIds} />
    </ReasonSheet>
  );
}
