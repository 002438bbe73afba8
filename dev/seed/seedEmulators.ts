import {adminAuth, createAccount} from '../admin';
import {TEST_LOGINS} from '../testLogins';
import {seedTeam} from './seedTeam';

/** Creates the test logins and their team, unless the emulators already hold accounts. */
export async function seedEmulators(): Promise<void> {
  const {users} = await adminAuth.listUsers(1);
  if (users.length > 0) return;
  await Promise.all(TEST_LOGINS.map(createAccount));
  await seedTeam();
}
