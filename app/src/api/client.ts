import {
  contract,
  type Answer,
  type Contract,
  type EndpointName,
  type Input,
} from '@kursiva/core/contract';
import { HEADERS, isWrite, type Endpoint } from '@kursiva/core/contract/endpoint';
import { isRefusalCode, type Refusal } from '@kursiva/core/contract/refusal';
import { requestParts } from '@kursiva/core/contract/request';
import Constants from 'expo-constants';
import { setClock, tickClock } from '@/store/clock';
import { setOffline } from '@/store/connection';
import { markReadsStale } from '@/store/readCache';
import { endSession, membershipOf, setAccount, useSession } from '@/store/session';
import { upload, type Attachment } from './upload';

/** Empty in a web build that the API serves itself. */
const API_URL = String(Constants.expoConfig?.extra?.apiUrl ?? '').replace(/\/$/, '');

export const PATIENCE_MS = { slow: 5_000, request: 20_000, file: 180_000 };

export type Outcome<Value> = { ok: true; answer: Value } | { ok: false; refusal: Refusal };

export interface CallOptions {
  idempotencyKey?: string;
  /** Acts as this membership instead of the chosen one. */
  membershipId?: string;
  file?: Attachment;
}

function request(endpoint: Endpoint, input: object, options: CallOptions, signal: AbortSignal) {
  const session = useSession.getState();
  const { idempotencyKey, file, membershipId = membershipOf(session)?.id } = options;
  const { url, body } = requestParts(endpoint, input);
  const headers: Record<string, string> = {};
  if (session.token && endpoint.access !== 'public')
    headers.Authorization = `Bearer ${session.token}`;
  if (membershipId && typeof endpoint.access !== 'string')
    headers[HEADERS.membership] = membershipId;
  if (idempotencyKey) headers[HEADERS.idempotencyKey] = idempotencyKey;
  if (body && file) return upload({ url: API_URL + url, headers, fields: body, signal }, file);
  if (body) headers['Content-Type'] = 'application/json';
  const { method } = endpoint;
  return fetch(API_URL + url, { method, headers, body: body && JSON.stringify(body), signal });
}

/** A proxy's error page is not JSON, so it throws here and counts as no answer. */
async function refusalIn(response: Response): Promise<Refusal> {
  const body: Record<string, unknown> = await response.json();
  if (isRefusalCode(body.code)) return { ...body, code: body.code };
  return { code: response.status > 500 ? 'unavailable' : 'server_error' };
}

async function exchange<Value>(
  endpoint: Endpoint,
  input: object,
  options: CallOptions,
  readAnswer: (response: Response) => Promise<Value>,
): Promise<Outcome<Value>> {
  const carriesFile = endpoint.upload || endpoint.answer === 'file';
  const giveUp = new AbortController();
  options.file?.cancelled.addEventListener('abort', () => giveUp.abort());
  const timers = [setTimeout(() => giveUp.abort(), PATIENCE_MS[carriesFile ? 'file' : 'request'])];
  if (!carriesFile && !isWrite(endpoint)) {
    timers.push(setTimeout(() => setOffline(true), PATIENCE_MS.slow));
  }
  try {
    const response = await request(endpoint, input, options, giveUp.signal);
    const serverTime = response.headers.get(HEADERS.time);
    if (serverTime) setClock(serverTime);
    else tickClock();
    if (response.ok) return { ok: true, answer: await readAnswer(response) };
    return { ok: false, refusal: await refusalIn(response) };
  } catch {
    return { ok: false, refusal: { code: 'unavailable' } };
  } finally {
    for (const timer of timers) clearTimeout(timer);
  }
}

/** Sends a request, and tells the rest of the app what its outcome means. It never throws. */
const send: typeof exchange = async (endpoint, input, options, readAnswer) => {
  const { token } = useSession.getState();
  const outcome = await exchange(endpoint, input, options, readAnswer);
  if (options.file?.cancelled.aborted) return outcome;
  const code = outcome.ok ? undefined : outcome.refusal.code;
  setOffline(code === 'unavailable');
  if (token !== useSession.getState().token) return outcome;

  if (code === 'signed_out') await endSession();
  else if (code === 'trial_ended' || code === 'no_membership') await refreshAccount();
  // A refused write counts too: it often means that somebody else changed the record first.
  else if (isWrite(endpoint) && code !== 'invalid_input') markReadsStale();
  return outcome;
};

/** One request, outside the cache. Screens use `useRead` and `useWrite`. */
export function call<Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  options: CallOptions = {},
): Promise<Outcome<Answer<Name>>> {
  return send(contract[name], input, options, (response) => response.json());
}

export type FileEndpointName = {
  [Name in EndpointName]: Contract[Name]['answer'] extends 'file' ? Name : never;
}[EndpointName];

export interface DownloadedFile {
  bytes: Uint8Array<ArrayBuffer>;
  /** Such as `text/csv`, without parameters. */
  type: string;
  name: string;
}

function fileNameIn(disposition: string): string {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  if (encoded) return decodeURIComponent(encoded);
  const [, quoted, bare] = /filename=(?:"((?:\\.|[^"])*)"|([^;]+))/i.exec(disposition) ?? [];
  return quoted?.replace(/\\(.)/g, '$1') ?? bare ?? 'kursiva';
}

export function download<Name extends FileEndpointName>(
  name: Name,
  input: Input<Name> & object,
): Promise<Outcome<DownloadedFile>> {
  return send(contract[name], input, {}, async (response) => ({
    bytes: new Uint8Array(await response.arrayBuffer()),
    type: response.headers.get('Content-Type')?.split(';')[0] ?? 'application/octet-stream',
    name: fileNameIn(response.headers.get('Content-Disposition') ?? ''),
  }));
}

export async function refreshAccount(): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  const outcome = await call('getAccount', {});
  // An account that changed meanwhile, as by accepting an invitation, is newer than this answer.
  if (outcome.ok && account === useSession.getState().account) setAccount(outcome.answer);
}
