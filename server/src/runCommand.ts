import { config } from 'dotenv';
import { readSettings, type Settings } from './settings';

function rootCause(error: unknown): string {
  if (error instanceof AggregateError) return rootCause(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? rootCause(error.cause) : error.message;
}

export const failWith =
  (sentence: string) =>
  (error: unknown): never => {
    throw new Error(`${sentence}: ${rootCause(error)}.`);
  };

export function exitWithReason(error: unknown): never {
  console.error(rootCause(error));
  process.exit(1);
}

/** Runs an entry point with the settings from the environment and `.env`. A failure ends it with one sentence. */
export async function runCommand(command: (settings: Settings) => Promise<void>): Promise<void> {
  try {
    config({ quiet: true });
    await command(readSettings(process.env));
  } catch (error) {
    exitWithReason(error);
  }
}
