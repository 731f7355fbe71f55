import type { ReactNode } from 'react';
import type { Read } from '@/api/useRead';
import { Screen } from '@/components';
import { Loaded } from './Loaded';

interface LoadedScreenProps<Data> {
  read: Read<Data>;
  /** Shown, with a way back, until the record is there. */
  title: string;
  children: (data: Data) => ReactNode;
}

/** For a screen whose title, actions or form come from the record that it reads. */
export function LoadedScreen<Data>({ read, title, children }: LoadedScreenProps<Data>) {
  if (read.data !== undefined) return children(read.data);
  return (
    <Screen back title={title}>
      <Loaded read={read}>{children}</Loaded>
    </Screen>
  );
}
