import type { CollectionLine } from '@kursiva/core/contract/charges';
import type { Page } from '@kursiva/core/contract/fields';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { PagedRead } from '@/api/usePagedRead';
import type { EmptyStateProps } from '@/components';
import { PagedList } from '@/components/data';
import { CollectSheet } from '@/features/payments/CollectSheet';
import { CollectionCard } from './CollectionCard';
import { lineKey } from './lines';

interface CollectionListProps {
  read: PagedRead<Page<CollectionLine>>;
  header: ReactNode;
  empty: EmptyStateProps;
}

/** The lines of many students, each of which can be collected where it stands. */
export function CollectionList(list: CollectionListProps) {
  const [collecting, setCollecting] = useState<CollectionLine>();

  function collect(line: CollectionLine) {
    Keyboard.dismiss();
    setCollecting(line);
  }

  return (
    <>
      <PagedList
        {...list}
        keyOf={lineKey}
        renderItem={(line) => <CollectionCard named line={line} onCollect={collect} />}
      />
      {collecting && <CollectSheet lines={[collecting]} onClose={() => setCollecting(undefined)} />}
    </>
  );
}
