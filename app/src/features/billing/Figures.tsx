import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '@/api/useRead';
import { Notice, Skeleton } from '@/components';

interface FiguresProps<Data> {
  read: Read<Data>;
  /** How many rows the skeleton has under its black card. */
  rows?: number;
  children: (data: Data) => ReactNode;
}

/** The totals above a list. Their failure takes one line, since the list may still be of use. */
export function Figures<Data>({ read, rows = 0, children }: FiguresProps<Data>) {
  const { t } = useTranslation();
  if (read.data !== undefined) return children(read.data);
  if (read.loading || read.refreshing) return <Skeleton summary rows={rows} />;
  return (
    <Notice tone="neutral" icon="refresh" text={t('charges.totalsFailed')} onPress={read.refresh} />
  );
}
