import { id } from '@kursiva/core/contract/fields';
import jwt from 'jsonwebtoken';
import { createSecretKey } from 'node:crypto';
import type { Settings } from '../settings';

// Given plain text, jsonwebtoken first tries it as a public key on every call, which is slow.
const keyOf = (settings: Settings) => createSecretKey(settings.TOKEN_SECRET, 'utf8');

/** A token names a sign-in row and nothing else: the row says whose it is and until when. */
export function issueToken(settings: Settings, signInId: string): string {
  return jwt.sign({}, keyOf(settings), { subject: signInId, noTimestamp: true });
}

export function signInIdOf(settings: Settings, token: string): string | undefined {
  try {
    return id.parse(jwt.verify(token, keyOf(settings), { algorithms: ['HS256'] }).sub);
  } catch {
    return undefined;
  }
}
