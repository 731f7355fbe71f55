import { id as idField } from '@kursiva/core/contract/fields';
import { z } from 'zod';
import type { Services } from './context';
import {
  activateInstitution,
  eraseInstitution,
  extendTrial,
  listInstitutions,
} from './features/institution/operate';
import { RefusalError } from './http/refuse';
import { productionServices } from './productionServices';
import { runCommand } from './runCommand';

const USAGE = `Usage: npm run operator -- <command>
  list                 every institution, with its owner and any request to be deleted
  activate <id>        lift the trial for good
  extend <id> <days>   lengthen the trial by 1 to 365 days
  erase <id> "<name>"  erase the institution and all its records; there is no way back`;

async function operate(services: Services, [command, typedId, argument]: string[]): Promise<void> {
  const id = idField.safeParse(typedId).data;
  const days = z.coerce.number().int().min(1).max(365).safeParse(argument).data;
  if (command === 'list') {
    console.table(await listInstitutions(services));
  } else if (command === 'activate' && id) {
    console.log(`${(await activateInstitution(services, id)).name} is active.`);
  } else if (command === 'extend' && id && days) {
    const { name, trialEndsAt } = await extendTrial(services, id, days);
    console.log(`The trial of ${name} ends at ${trialEndsAt}.`);
  } else if (command === 'erase' && id && argument) {
    await eraseInstitution(services, id, argument);
    console.log(`${argument} is erased.`);
  } else {
    throw new Error(USAGE);
  }
}

await runCommand(async (settings) => {
  const services = productionServices(settings);
  await operate(services, process.argv.slice(2)).catch((error: unknown) => {
    throw error instanceof RefusalError ? new Error('No institution has that id.') : error;
  });
  await services.db.$client.end();
});
