import {FirebaseError} from 'firebase/app';
import pTimeout from 'p-timeout';
import {type SyncItem, syncItems} from '../database/schema/sync';
import {getRefusalReason} from '../firebase/callFunction';
import type {SyncContext, SyncHandler} from './syncHandler';
import {completeSyncItem, listSendableItems, recordFailedAttempt} from './syncQueue';

const DEFAULT_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 5 * 60_000;

export interface SyncEngineOptions {
  context: SyncContext;
  handlers: SyncHandler[];
  /** False while offline, or while the Auth uid differs from the journal's. */
  canSend: () => boolean;
  onItemFailed: (handler: SyncHandler) => void;
}

export interface SyncEngine {
  /** Ends every backoff and sends what is waiting; call it when `canSend` may have become true. */
  resume(): void;
  stop(): void;
}

/** A definite rejection. Any other error leaves the outcome unknown, and the item is retried. */
function isRefusal(error: unknown): boolean {
  if (getRefusalReason(error) !== null) return true;
  return error instanceof FirebaseError && /(permission-denied|invalid-argument)$/.test(error.code);
}

/** Replays the queue. One item is in flight per key and per type, so an upload delays no unshare. */
export function startSyncEngine({
  context,
  handlers,
  canSend,
  onItemFailed,
}: SyncEngineOptions): SyncEngine {
  const {database} = context.journal;
  const itemsInFlight = new Set<SyncItem>();
  // Backoff uses timers, not stored times, so that changing the clock cannot stall the queue.
  const backoffTimers = new Map<number, ReturnType<typeof setTimeout>>();
  let isStopped = false;
  const isActive = (): boolean => !isStopped && canSend();

  function canStart(item: SyncItem): boolean {
    const isBlocked = [...itemsInFlight].some(
      ({type, orderingKey}) => type === item.type || orderingKey === item.orderingKey,
    );
    return isActive() && !isBlocked && !backoffTimers.has(item.id);
  }

  function startBackoff(item: SyncItem): void {
    if (isStopped) return;
    const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** item.attemptCount, MAX_BACKOFF_MS);
    const timer = setTimeout(() => {
      backoffTimers.delete(item.id);
      sendWaitingItems();
    }, delayMs);
    backoffTimers.set(item.id, timer);
  }

  async function handleFailure(
    item: SyncItem,
    handler: SyncHandler,
    error: unknown,
  ): Promise<void> {
    // Going offline or signing out in mid-flight uses no attempt.
    if (!isActive()) return;
    const isFinal =
      isRefusal(error) || item.attemptCount + 1 >= (handler.maxAttemptCount ?? Infinity);
    await recordFailedAttempt(database, item, isFinal);
    if (isFinal) onItemFailed(handler);
    else startBackoff(item);
  }

  async function sendItem(item: SyncItem, handler: SyncHandler): Promise<void> {
    try {
      await pTimeout(handler.send(item.payload, context), {
        milliseconds: handler.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      });
    } catch (error) {
      return handleFailure(item, handler, error);
    }
    if (!isStopped) await completeSyncItem(database, item.id);
  }

  function startItem(item: SyncItem): void {
    const handler = handlers.find(({type}) => type === item.type);
    if (!handler || !canStart(item)) return;
    itemsInFlight.add(item);
    void sendItem(item, handler)
      // The outcome could not be stored, as on a full disk, so the item is still queued.
      .catch(() => startBackoff(item))
      .finally(() => {
        itemsInFlight.delete(item);
        sendWaitingItems();
      });
  }

  function sendWaitingItems(): void {
    if (!isActive()) return;
    // A failed read leaves the queue unchanged, and the next write or resume reads it again.
    listSendableItems(database).then(
      (items) => items.forEach(startItem),
      () => undefined,
    );
  }

  function clearBackoffs(): void {
    backoffTimers.forEach((timer) => clearTimeout(timer));
    backoffTimers.clear();
  }

  const unsubscribe = database.subscribe((wasWritten) => {
    if (wasWritten(syncItems)) sendWaitingItems();
  });
  sendWaitingItems();

  return {
    resume() {
      clearBackoffs();
      sendWaitingItems();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      clearBackoffs();
    },
  };
}
