import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {once} from 'node:events';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createFakeStoreClient} from './fakeStoreClient';
import {startFakeStoreServer} from './fakeStoreServer';

async function runWithStore(stateDirectory, task) {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');

  const stopServer = await startFakeStoreServer('127.0.0.1', port, stateDirectory);
  const client = createFakeStoreClient(`http://127.0.0.1:${port}`, async () => 'ruth');
  return task(client).finally(stopServer);
}

test('keeps purchases across a restart', async () => {
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'fake-store-'));
  const {purchase} = await runWithStore(stateDirectory, (store) =>
    store.checkOut('app_store', {productId: 'premium_monthly'}),
  );
  const purchases = await runWithStore(stateDirectory, (store) => store.listPurchases());
  await rm(stateDirectory, {recursive: true});
  expect(purchases).toEqual([purchase]);
});
