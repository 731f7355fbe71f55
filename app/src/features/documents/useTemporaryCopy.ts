import type { StudentDocument } from '@kursiva/core/contract/documents';
import type { Refusal } from '@kursiva/core/contract/refusal';
import { useEffect, useState } from 'react';
import { download } from '@/api/client';
import { makeTemporaryCopy, removeTemporaryCopy } from '@/platform/temporaryCopies';

type Copy =
  | { state: 'loading' }
  | { state: 'ready'; uri: string }
  /** Without a refusal, it is the device that could not hold the file. */
  | { state: 'failed'; refusal?: Refusal };

async function fetchCopy(id: string, type: StudentDocument['type']): Promise<Copy> {
  const file = await download('getDocumentFile', { id });
  if (!file.ok) return { state: 'failed', refusal: file.refusal };
  try {
    return { state: 'ready', uri: makeTemporaryCopy(file.answer.bytes, type) };
  } catch {
    return { state: 'failed' };
  }
}

/** Fetches a document past the cache, and keeps it only for as long as it is shown. */
export function useTemporaryCopy({ id, type }: StudentDocument) {
  const [copy, setCopy] = useState<Copy>({ state: 'loading' });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let isShown = true;
    const fetched = fetchCopy(id, type);
    void fetched.then((result) => isShown && setCopy(result));
    return () => {
      isShown = false;
      void fetched.then((result) => result.state === 'ready' && removeTemporaryCopy(result.uri));
    };
  }, [id, type, tries]);

  function retry() {
    setCopy({ state: 'loading' });
    setTries(tries + 1);
  }

  return { copy, retry };
}
