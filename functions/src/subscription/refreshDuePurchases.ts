import {Timestamp} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions/logger';
import {ownedPurchases} from './documents';
import type {StoreClients} from './stores/storeClient';
import {refreshPurchase} from './verifyPurchase';

/** Also the number of concurrent store requests. */
const PAGE_SIZE = 20;

/** A purchase whose refresh fails stays due, so the next run retries it. */
export async function refreshDuePurchases(stores: StoreClients): Promise<void> {
  const dueQuery = ownedPurchases
    .where('refreshAt', '<=', Timestamp.now())
    .orderBy('refreshAt')
    .limit(PAGE_SIZE);

  let page = await dueQuery.get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map((record) =>
        refreshPurchase(stores, record.data()).catch((error) =>
          logger.error(`refresh of ${record.ref.path} failed`, error),
        ),
      ),
    );
    page = await dueQuery.startAfter(page.docs.at(-1)).get();
  }
}
