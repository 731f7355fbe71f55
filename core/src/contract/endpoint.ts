import type { z } from 'zod';
import type { Language } from '../rules/language';

export const ROLES = ['owner', 'manager', 'teacher', 'parent', 'student'] as const;
export type Role = (typeof ROLES)[number];

export const OWNER = ['owner'] as const;
export const STAFF = ['owner', 'manager'] as const;
export const FAMILY = ['parent', 'student'] as const;
export const STAFF_AND_TEACHER = [...STAFF, 'teacher'] as const;
export const STAFF_AND_FAMILY = [...STAFF, ...FAMILY] as const;

export const isStaff = (role: Role): boolean => role === 'owner' || role === 'manager';

export const HEADERS = {
  membership: 'X-Membership-Id',
  idempotencyKey: 'Idempotency-Key',
  /** On every answer to a member: the server's clock, with the institution's offset. */
  time: 'X-Institution-Time',
} as const;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. Each `:name` is a field of `input`. */
  path: string;
  summary: string;
  /** Anyone, anyone signed in, or members in these roles. */
  access: 'public' | 'user' | readonly Role[];
  /** What the path does not take travels in the query (GET, DELETE) or the body. */
  input: z.ZodObject;
  answer: z.ZodType | 'file';
  /** Answers 201. */
  creates?: true;
  /** A POST that stores nothing, such as a check or a preview. */
  readOnly?: true;
  /** A write that still works once the trial has ended. */
  afterTrial?: true;
  /** The body is multipart: the fields of `input`, and one `file`. */
  upload?: true;
}

export const isWrite = (endpoint: Endpoint): boolean =>
  endpoint.method !== 'GET' && !endpoint.readOnly;

export const hasBody = (endpoint: Endpoint): boolean =>
  endpoint.method !== 'GET' && endpoint.method !== 'DELETE';

export const defineEndpoints = <const Table extends Record<string, Endpoint>>(table: Table) =>
  table;

/** `{{name}}` in a text stands for the refusal's detail of that name. */
export type RefusalDefinition = { status: number } & Record<Language, string>;

export const defineRefusals = <Code extends string>(table: Record<Code, RefusalDefinition>) =>
  table;
