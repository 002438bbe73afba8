import cors from 'cors';
import express from 'express';
import {once} from 'node:events';
import {createAppStoreRoutes} from './appStoreRoutes';
import {createCustomerRoutes} from './customerRoutes';
import {loadState, saveState} from './fakeStoreState';
import {createGooglePlayRoutes} from './googlePlayRoutes';

/** Resolves to the function that stops it. With a null `stateDirectory` nothing is kept. */
export async function startFakeStoreServer(
  host: string,
  port: number,
  stateDirectory: string | null,
): Promise<() => Promise<void>> {
  const state = loadState(stateDirectory);
  const server = express()
    .use('/customers', cors(), express.json(), createCustomerRoutes(state))
    .use('/app-store', createAppStoreRoutes(state))
    .use('/google-play', createGooglePlayRoutes(state))
    .listen(port, host);
  await once(server, 'listening');

  return async () => {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
    // Saved on exit, like the emulators' data, so that the two stay consistent.
    if (stateDirectory) saveState(stateDirectory, state);
  };
}
