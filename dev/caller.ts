import { contract, type Answer, type EndpointName, type Input } from '@kursiva/core/contract';
import { HEADERS, type Endpoint } from '@kursiva/core/contract/endpoint';
import type { Refusal } from '@kursiva/core/contract/refusal';
import { requestParts } from '@kursiva/core/contract/request';
import { deepStrictEqual } from 'node:assert';
import type { Outbox } from './server/outbox';

export interface CallOptions {
  idempotencyKey?: string;
  /** For an upload. */
  file?: File;
  headers?: Record<string, string>;
}

function formOf(fields: object, file: File): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields))
    if (value != null) form.append(name, String(value));
  form.append('file', file);
  return form;
}

/** Someone calling the API over HTTP, for the demo school, the tests and the benchmark. */
export class Caller {
  constructor(
    readonly url: string,
    readonly token?: string,
    readonly membershipId?: string,
  ) {}

  as(membershipId: string): Caller {
    return new Caller(this.url, this.token, membershipId);
  }

  /** The same person at another server. */
  at(url: string): Caller {
    return new Caller(url, this.token, this.membershipId);
  }

  get headers(): Record<string, string> {
    return {
      ...(this.token && { Authorization: `Bearer ${this.token}` }),
      ...(this.membershipId && { [HEADERS.membership]: this.membershipId }),
    };
  }

  send<Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
    { idempotencyKey, file, headers }: CallOptions = {},
  ): Promise<Response> {
    const { url, body } = requestParts(contract[name], input);
    return fetch(this.url + url, {
      method: contract[name].method,
      headers: {
        ...this.headers,
        ...(body && !file && { 'Content-Type': 'application/json' }),
        ...(idempotencyKey && { [HEADERS.idempotencyKey]: idempotencyKey }),
        ...headers,
      },
      body: body && (file ? formOf(body, file) : JSON.stringify(body)),
    });
  }

  /** The answer. Throws on a refusal, and on an answer that is not exactly what the contract says. */
  async call<Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
    options?: CallOptions,
  ): Promise<Answer<Name>> {
    const response = await this.send(name, input, options);
    if (!response.ok)
      throw new Error(`${name} answered ${response.status}: ${await response.text()}`);
    const answer: unknown = await response.json();
    const endpoint: Endpoint = contract[name];
    if (endpoint.answer !== 'file') deepStrictEqual(answer, endpoint.answer.parse(answer));
    return answer as Answer<Name>;
  }

  /** The refusal, with its HTTP status. Throws if the request is carried out. */
  async refusal<Name extends EndpointName>(
    name: Name,
    input: Input<Name>,
    options?: CallOptions,
  ): Promise<Refusal & { status: number }> {
    const response = await this.send(name, input, options);
    if (response.ok) throw new Error(`${name} was not refused: ${await response.text()}`);
    return { ...((await response.json()) as Refusal), status: response.status };
  }
}

export async function signIn(
  server: { url: string; outbox: Outbox },
  identifier: string,
  inviteCode?: string | null,
): Promise<Caller> {
  const nobody = new Caller(server.url);
  const { sentTo } = await nobody.call('requestCode', { identifier });
  const { token, joinedMembershipId } = await nobody.call('verifyCode', {
    identifier,
    code: server.outbox.latestCode(sentTo),
    inviteCode,
  });
  return new Caller(server.url, token, joinedMembershipId ?? undefined);
}
