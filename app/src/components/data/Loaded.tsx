import type { ReactNode } from 'react';
import type { Read } from '@/api/useRead';
import { Failed, Skeleton } from '@/components';
import { useFormat } from '@/i18n/useFormat';

interface LoadedProps<Data> {
  read: Read<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A read's content once there is any; until then a skeleton, or the failure with a retry. */
export function Loaded<Data>({ read, skeleton, children }: LoadedProps<Data>) {
  const format = useFormat();
  if (read.data !== undefined) return children(read.data);
  if (read.refusal && !read.refreshing) {
    return <Failed message={format.refusal(read.refusal)} onRetry={read.refresh} />;
  }
  return skeleton ?? <Skeleton />;
}
