import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {defineCallable} from './callable';
import {firestore} from './firestore';

const echo = defineCallable(z.object({text: z.string()}), async ({text}, uid) => ({text, uid}));

afterAll(() => firestore.terminate());

test('passes the validated request and the uid to the handler', async () => {
  const response = await echo.run({auth: {uid: 'ruth'}, data: {text: 'hello', extra: 1}});
  expect(response).toEqual({text: 'hello', uid: 'ruth'});
});

test('refuses a signed-out caller', async () => {
  await expect(echo.run({data: {text: 'hello'}})).rejects.toMatchObject({code: 'unauthenticated'});
});

test('refuses a request that does not match the schema', async () => {
  await expect(echo.run({auth: {uid: 'ruth'}, data: {text: 7}})).rejects.toMatchObject({
    details: {reason: 'invalid_request'},
  });
});

test('refuses a deleted account whose token is still valid', async () => {
  const uid = randomUUID();
  await firestore.doc(`deletedUsers/${uid}`).set({});
  await expect(echo.run({auth: {uid}, data: {text: 'hello'}})).rejects.toMatchObject({
    details: {reason: 'account_deleted'},
  });
});
