import type { EndpointName } from '@kursiva/core/contract';
import { clashesOf, type Clash } from '@kursiva/core/contract/lessonRecords';
import { useState } from 'react';
import { useWrite } from '@/api/useWrite';
import { toast } from '@/components';
import { useFormat } from '@/i18n/useFormat';

/** A one-tap write that books a slot. Its clashes are kept to be listed; other refusals are toasted. */
export function useBookingWrite<Name extends EndpointName>(name: Name) {
  const format = useFormat();
  const [clashes, setClashes] = useState<Clash[]>([]);
  const write = useWrite(name, {
    onRefused(refusal) {
      if (refusal.code === 'lesson_clash') setClashes(clashesOf(refusal));
      else toast(format.refusal(refusal), 'danger');
    },
  });
  return { ...write, clashes, forgetClashes: () => setClashes([]) };
}
