import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Everything that a backup of the database would hold, as SQL text. */
export async function dumpOf(databaseUrl: string, ...options: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)('pg_dump', [...options, databaseUrl], {
    maxBuffer: Infinity,
  });
  return stdout;
}
