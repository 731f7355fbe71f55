import { LIMITS } from '@kursiva/core/rules/limits';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { createHash } from 'node:crypto';
import { finished } from 'node:stream';
import { promisify } from 'node:util';
import pLimit, { type LimitFunction } from 'p-limit';
import { refuse } from './refuse';

export interface Upload {
  name: string;
  content: Buffer;
  /** Stands for the content where a repeated request is compared with the first. */
  digest: string;
}

// A file is held in memory, never on disk, until it is sealed. So uploads take turns, and one
// institution on a slow line cannot take all the turns.
const UPLOADS_PER_SERVER = 3;
const UPLOADS_PER_INSTITUTION = 2;
const LONGEST_SILENCE_MS = 30_000;

const serverTurns = pLimit(UPLOADS_PER_SERVER);
const institutionTurns = new Map<string, LimitFunction>();

/** The turn lasts until the request is answered or its connection breaks. */
function waitForTurn(institutionId: string, response: Response): Promise<void> {
  const turns = institutionTurns.get(institutionId) ?? pLimit(UPLOADS_PER_INSTITUTION);
  institutionTurns.set(institutionId, turns);
  const ended = new Promise((resolve) => finished(response, resolve));
  return new Promise((begin) => {
    void turns(() =>
      serverTurns(() => {
        begin();
        return ended;
      }),
    );
  });
}

const parseForm = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: { fileSize: LIMITS.documentBytes, parts: 10, fieldSize: 4096, fieldNestingDepth: 0 },
  }).single('file'),
);

function refuseForm(error: unknown): never {
  const code = error instanceof MulterError ? error.code : undefined;
  if (code === 'LIMIT_FILE_SIZE') refuse('file_too_large', { field: 'file' });
  if (code === 'LIMIT_UNEXPECTED_FILE') refuse('file_missing', { field: 'file' });
  refuse('malformed_request');
}

/** Reads a multipart body: gives its one file, and leaves the other fields in `request.body`. */
export async function readUpload(
  institutionId: string,
  request: Request,
  response: Response,
): Promise<Upload> {
  if (Number(request.get('Content-Length')) > LIMITS.documentBytes + LIMITS.jsonBodyBytes) {
    refuse('file_too_large', { field: 'file' });
  }
  await waitForTurn(institutionId, response);
  if (request.socket.destroyed) refuse('malformed_request');
  request.setTimeout(LONGEST_SILENCE_MS);
  await parseForm(request, response).catch(refuseForm);

  const { originalname, buffer } = request.file ?? refuse('file_missing', { field: 'file' });
  const digest = createHash('sha256').update(buffer).digest('hex');
  return { name: originalname, content: buffer, digest };
}
