import type { Answer, Contract, EndpointName, Parsed } from '@kursiva/core/contract';
import type { Readable } from 'node:stream';
import type { MemberContext, RequestContext, UserContext } from '../context';

export interface FileAnswer {
  name: string;
  type: string;
  content: Readable;
}

type ContextFor<Name extends EndpointName> = Contract[Name]['access'] extends 'public'
  ? RequestContext
  : Contract[Name]['access'] extends 'user'
    ? UserContext
    : MemberContext;

type AnswerTo<Name extends EndpointName> = Contract[Name]['answer'] extends 'file'
  ? FileAnswer
  : Answer<Name>;

/**
 * A signed-in write runs whole inside the locked transaction. One that must first do something slow
 * or lasting (call a provider, count a try) does it in `prepare`, and returns the part to run inside.
 */
export type HandlerOf<Context, Input, Result> =
  | ((context: Context, input: Input) => Promise<Result>)
  | { prepare(context: Context, input: Input): Promise<(context: Context) => Promise<Result>> };

export type Handler<Name extends EndpointName> = HandlerOf<
  ContextFor<Name>,
  Parsed<Name>,
  AnswerTo<Name>
>;

/** A handler for each endpoint of a contract table. */
export type Routes<Table> = { [Name in keyof Table & EndpointName]: Handler<Name> };
