import type { Answer, Contract, EndpointName, Parsed } from '@kursiva/core/contract';
import type { Readable } from 'node:stream';
import type { MemberContext, RequestContext, UserContext } from '../context';
import type { Upload } from './readUpload';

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

/** `beforeUpload` gets the record that the path names, and can refuse before the file is read. */
export interface UploadHandler<Input, Result> {
  beforeUpload(context: MemberContext, path: { id: string }): Promise<void>;
  store(context: MemberContext, input: Input, file: Upload): Promise<Result>;
}

export type Handler<Name extends EndpointName> = Contract[Name] extends { upload: true }
  ? UploadHandler<Parsed<Name>, AnswerTo<Name>>
  : HandlerOf<ContextFor<Name>, Parsed<Name>, AnswerTo<Name>>;

/** A handler for each endpoint of a contract table. */
export type Routes<Table> = { [Name in keyof Table & EndpointName]: Handler<Name> };
