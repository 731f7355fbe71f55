import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { prepareDeployment } from '../support/productionServer';
import { createSchool } from '../support/school';

/** Stands between the server and its database, like a cable that can be pulled. */
async function cableTo(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const sockets = new Set();
  const relay = createServer((near) => {
    const far = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => near.destroy()));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  url.searchParams.delete('host');

  function pull() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(pull);
  return {
    url: url.href,
    pull,
    plugIn: () => once(relay.listen(Number(url.port), '127.0.0.1'), 'listening'),
  };
}

test('with its database cut off the server answers 503, and it recovers by itself', async () => {
  const { start, databaseUrl } = await prepareDeployment();
  const cable = await cableTo(databaseUrl);
  const server = await start({ DATABASE_URL: cable.url });
  const { owner, branchId } = await createSchool(server);
  const enrol = (name) => owner.send('createStudent', { name, branchId }, { idempotencyKey: name });
  const names = [];

  // Three cuts, so that a connection leaked by each would show as an emptied pool.
  for (let cut = 0; cut < 3; cut++) {
    const batch = Array.from({ length: 20 }, (_, index) => `Student ${cut}-${index}`);
    names.push(...batch);
    const inFlight = batch.map(enrol);
    await Promise.race(inFlight);
    cable.pull();

    expect(new Set((await Promise.all(inFlight)).map(({ status }) => status))).toEqual(
      new Set([201, 503]),
    );
    expect(await owner.refusal('listStudents', {})).toMatchObject({
      status: 503,
      code: 'unavailable',
    });
    expect((await server.nobody.send('getHealth', {})).status).toBe(503);
    expect(
      (await server.nobody.send('requestCode', { identifier: 'ada@example.com' })).status,
    ).toBe(503);

    await cable.plugIn();
    for (const name of batch) expect((await enrol(name)).status).toBe(201);
  }
  expect((await owner.call('listStudents', {})).total).toBe(names.length);
  expect((await server.end('SIGTERM')).exitCode).toBe(0);
});
