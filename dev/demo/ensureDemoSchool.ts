import { startDevServer, type DevServerOptions } from '../server/startDevServer';
import { TEST_LOGINS } from '../server/testLogins';
import { SCHOOL } from './cast';
import { createDemoSchool } from './createDemoSchool';

/** Makes the demo school once per database, on a server of its own so that nobody meets its clock. */
export async function ensureDemoSchool(
  environment: DevServerOptions['environment'],
): Promise<void> {
  const server = await startDevServer({
    environment: { ...environment, HOST: '127.0.0.1', PORT: '0' },
  });
  const database = server.services.db.$client;
  const finished = await database.query(
    `select from pg_namespace where nspname = 'demo_school_finished'`,
  );
  if (!finished.rowCount) {
    console.log('Making the demo school. This happens once, and takes about half a minute.');
    // What an interrupted first run left.
    await database.query(
      `delete from institutions where name = $1 and id in (
        select institution_id from memberships join users on users.id = user_id where identifier = $2)`,
      [SCHOOL.name, TEST_LOGINS.owner],
    );
    await createDemoSchool(server);
    await database.query('create schema demo_school_finished');
  }
  await server.stop();
}
