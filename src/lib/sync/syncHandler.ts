import type {FirebaseServices} from '../firebase/firebaseServices';
import type {Journal} from '../journal';

export interface SyncContext {
  journal: Journal;
  firebase: FirebaseServices;
}

export interface SyncHandler<Payload = unknown> {
  type: string;
  /** Names the item to the user when it has failed, such as "Uploading a photo or recording". */
  description: string;
  /** Must be idempotent: after a timeout or a restart it is called again. */
  send(payload: Payload, context: SyncContext): Promise<void>;
  /** Defaults to unlimited. A refusal always fails the item at once. */
  maxAttemptCount?: number;
  /** Defaults to 10 s. */
  timeoutMs?: number;
}
