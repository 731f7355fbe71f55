import type { RefusalCode } from '@kursiva/core/contract';
import type { Refusal, RefusalDetails } from '@kursiva/core/contract/refusal';

export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code);
  }
}

/** Ends the request with a 4xx, and rolls back whatever it has written. */
export function refuse(code: RefusalCode, details?: RefusalDetails): never {
  throw new RefusalError({ ...details, code });
}
