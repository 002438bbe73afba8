import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, type Firestore, setDoc, setLogLevel} from 'firebase/firestore';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

let environment: RulesTestEnvironment;

/** Gives the calling test file its own project, without triggers, and empties it before each test. */
export function setUpRulesEnvironment(): void {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {rules: readFileSync('firestore.rules', 'utf8')},
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());
}

/** Returns Firestore as `uid` sees it, or as a signed-out user does when `uid` is null. */
export function getFirestoreAs(uid: string | null): Firestore {
  const context = uid
    ? environment.authenticatedContext(uid)
    : environment.unauthenticatedContext();
  return context.firestore() as unknown as Firestore;
}

/** Writes documents, keyed by path, as the server does. */
export function seedDocuments(documents: Record<string, object>): Promise<void> {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore() as unknown as Firestore;
    await Promise.all(
      Object.entries(documents).map(([path, data]) => setDoc(doc(firestore, path), data)),
    );
  });
}
