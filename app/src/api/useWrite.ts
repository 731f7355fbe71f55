import { contract, type Answer, type EndpointName, type Input } from '@kursiva/core/contract';
import type { Endpoint } from '@kursiva/core/contract/endpoint';
import type { Refusal } from '@kursiva/core/contract/refusal';
import { getRandomValues } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { useFormat } from '@/i18n/useFormat';
import { useOffline } from '@/store/connection';
import { useTrialEnded } from '@/store/trial';
import { call, refreshAccount } from './client';
import type { Attachment } from './upload';

/** Why this write cannot be made now. Also for a button that only leads to its form. */
export function useDisabledReason(name: EndpointName): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const trialEnded = useTrialEnded();
  const { access, afterTrial }: Endpoint = contract[name];
  if (access === 'public') return undefined;
  if (trialEnded && access !== 'user' && !afterTrial)
    return format.refusal({ code: 'trial_ended' });
  return offline ? t('common.needsConnection') : undefined;
}

/** Not a UUID, which browsers make only for pages served over HTTPS. */
export const newIdempotencyKey = () => getRandomValues(new Uint32Array(4)).join('-');

function useMountedRef() {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}

/**
 * A write with its whole outcome. A second attempt while one is under way has none. Neither has a
 * write to the institution whose caller unmounts meanwhile, since the caller would then close some
 * other screen or sheet: that outcome is shown as a toast. `onSuccess` runs even then.
 */
export function useAttempt<Name extends EndpointName>(name: Name, onSuccess?: () => void) {
  const { t } = useTranslation();
  const format = useFormat();
  const isMounted = useMountedRef();
  const disabledReason = useDisabledReason(name);
  const [busy, setBusy] = useState(false);
  const underWay = useRef(false);
  // Kept until the write succeeds, so that a retry after a lost answer is not carried out twice.
  const key = useRef<string>(undefined);

  async function attempt(input: Input<Name>, file?: Attachment) {
    if (underWay.current) return undefined;
    const idempotencyKey = key.current ?? newIdempotencyKey();
    key.current = idempotencyKey;
    underWay.current = true;
    setBusy(true);
    const wasMounted = isMounted.current;
    const outcome = await call(name, input, { idempotencyKey, file });
    underWay.current = false;
    setBusy(false);
    if (outcome.ok || outcome.refusal.code === 'idempotency_conflict') key.current = undefined;
    if (outcome.ok) onSuccess?.();

    const isInstitutionWrite = typeof contract[name].access !== 'string';
    if (!isInstitutionWrite || !wasMounted || isMounted.current) return outcome;
    if (outcome.ok) {
      toast(t('common.saved'));
      // The account holds the institution's details, which the caller would have updated.
      void refreshAccount();
    } else if (!file?.cancelled.aborted) toast(format.refusal(outcome.refusal), 'danger');
    return undefined;
  }

  return { attempt, busy, disabledReason };
}

export interface Write<Name extends EndpointName> {
  /** Gives the answer, or nothing if the write was refused, is already under way or outlived its caller. */
  send: (input: Input<Name>, file?: Attachment) => Promise<Answer<Name> | undefined>;
  busy: boolean;
  disabledReason: string | undefined;
}

interface WriteOptions {
  /** Shows a refusal beside its cause. Without it, the refusal is shown as a toast. */
  onRefused?: (refusal: Refusal) => void;
  /** For clean-up that must also run if the caller has unmounted. */
  onSuccess?: () => void;
}

export function useWrite<Name extends EndpointName>(
  name: Name,
  { onRefused, onSuccess }: WriteOptions = {},
): Write<Name> {
  const format = useFormat();
  const { attempt, ...state } = useAttempt(name, onSuccess);

  async function send(input: Input<Name>, file?: Attachment) {
    const outcome = await attempt(input, file);
    if (!outcome || outcome.ok) return outcome?.answer;
    if (onRefused) onRefused(outcome.refusal);
    else toast(format.refusal(outcome.refusal), 'danger');
    return undefined;
  }

  return { send, ...state };
}
