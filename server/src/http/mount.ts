import { contract, type Contract, type EndpointName } from '@kursiva/core/contract';
import { HEADERS, isWrite, type Endpoint } from '@kursiva/core/contract/endpoint';
import { id as idField } from '@kursiva/core/contract/fields';
import { institutionStatus } from '@kursiva/core/rules/trial';
import { Router, type Request, type Response } from 'express';
import { pipeline } from 'node:stream/promises';
import {
  localTimeIn,
  type MemberContext,
  type RequestContext,
  type Services,
  type UserContext,
} from '../context';
import { inLockedTransaction } from '../db/transaction';
import { createAuthenticator } from './authenticate';
import type { FileAnswer, HandlerOf, Routes, UploadHandler } from './handler';
import { answerOnce } from './idempotency';
import { readInput } from './readInput';
import { readUpload } from './readUpload';
import { refuse } from './refuse';

type AnyContext = RequestContext | UserContext | MemberContext;
type AnyInput = Record<string, unknown>;
type AnyHandler = HandlerOf<AnyContext, AnyInput, unknown>;
type Step = (context: AnyContext) => Promise<unknown>;

const VERBS = { GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete' } as const;

/** Serves the contract. Token, membership, role, trial, input and idempotency are settled here. */
export function mountContract(services: Services, routes: Routes<Contract>): Router {
  const router = Router();
  const authenticate = createAuthenticator(services);

  async function admit(
    endpoint: Endpoint,
    request: Request,
    response: Response,
  ): Promise<AnyContext> {
    const context = {
      services,
      db: services.db,
      now: services.clock.now(),
      address: request.ip ?? '',
    };
    if (endpoint.access === 'public') return context;
    if (endpoint.access === 'user') return authenticate.asUser(context, request);

    const member = await authenticate.asMember(context, request);
    response.set(HEADERS.time, member.zone.momentOf(member.now));
    if (!endpoint.access.includes(member.scope.role)) refuse('forbidden');
    const hasExpired = institutionStatus(member.institution, member.now) === 'expired';
    if (hasExpired && isWrite(endpoint) && !endpoint.afterTrial) refuse('trial_ended');
    return member;
  }

  for (const name of namesWithFixedPathsFirst()) {
    const endpoint: Endpoint = contract[name];
    // `Routes` has tied each handler to its endpoint's context and input; a loop cannot say so.
    const route = routes[name] as AnyHandler | UploadHandler<AnyInput, unknown>;

    router[VERBS[endpoint.method]](endpoint.path, async (request, response) => {
      const context = await admit(endpoint, request, response);
      const { handler, digest } =
        'beforeUpload' in route
          ? await withUpload(route, context, request, response)
          : { handler: route };
      const input = readInput(endpoint, request);
      if ('scope' in context) refuseForeignBranches(context, input);

      const step: Step =
        typeof handler === 'function'
          ? (inner) => handler(inner, input)
          : await handler.prepare(context, input);
      const answer =
        isWrite(endpoint) && 'userId' in context
          ? await write(context, step, request.get(HEADERS.idempotencyKey), { name, input, digest })
          : await step(context);

      if (endpoint.answer === 'file') await sendFile(response, answer as FileAnswer);
      else response.status(endpoint.creates ? 201 : 200).json(answer);
    });
  }
  return router;
}

/** `/payments/day` must be tried before `/payments/:id`. */
function namesWithFixedPathsFirst(): EndpointName[] {
  const parameters = (name: EndpointName) => contract[name].path.split(':').length;
  return (Object.keys(contract) as EndpointName[]).sort((a, b) => parameters(a) - parameters(b));
}

/** Reads the file, unless the handler refuses first, and hands it to the handler. */
async function withUpload(
  route: UploadHandler<AnyInput, unknown>,
  context: AnyContext,
  request: Request,
  response: Response,
): Promise<{ handler: AnyHandler; digest: string }> {
  if (!('scope' in context)) refuse('forbidden');
  const id = idField.safeParse(request.params.id).data ?? refuse('not_found');
  await route.beforeUpload(context, { id });
  const file = await readUpload(context.institution.id, request, response);
  return {
    handler: (inner, input) => route.store({ ...context, ...inner }, input, file),
    digest: file.digest,
  };
}

function refuseForeignBranches({ scope }: MemberContext, input: AnyInput): void {
  for (const field of ['branchId', 'branchIds']) {
    const named = [input[field] ?? []].flat();
    if (named.some((id) => !scope.branchIds.includes(String(id)))) refuse('not_found', { field });
  }
}

function write(
  context: UserContext | MemberContext,
  step: Step,
  key: string | undefined,
  request: object,
): Promise<unknown> {
  const { services, userId } = context;
  const member = 'scope' in context ? context : undefined;
  return inLockedTransaction(services.db.$client, member?.institution.id ?? userId, (db) => {
    // Read once the lock is held, so that stored times follow the order of the writes.
    const now = services.clock.now();
    const inner = { ...context, db, now, ...(member && localTimeIn(member.institution, now)) };
    if (!key) return step(inner);
    return answerOnce(inner, key, [member?.scope.membershipId, request], () => step(inner));
  });
}

async function sendFile(response: Response, file: FileAnswer): Promise<void> {
  await pipeline(file.content, response.attachment(file.name).type(file.type));
}
