import type {StoreType} from '@hitherto/domain/subscription/products';
import type {Offer, PurchaseRequest} from '@/lib/billing/billing';
import type {
  CheckoutResponse,
  CustomerSettings,
  PurchaseSummary,
  StoreEvent,
} from './fakeStoreProtocol';

/** One customer's view of the fake store. */
export interface FakeStoreClient {
  getOffers(): Promise<Offer[]>;
  checkOut(storeType: StoreType, request: PurchaseRequest): Promise<CheckoutResponse>;
  listPurchases(): Promise<PurchaseSummary[]>;
  finishPurchase(purchaseToken: string): Promise<void>;
  applyEvent(event: StoreEvent): Promise<void>;
  getSettings(): Promise<CustomerSettings>;
  updateSettings(changes: Partial<CustomerSettings>): Promise<void>;
}

export function createFakeStoreClient(
  storeUrl: string,
  getCustomerId: () => Promise<string>,
): FakeStoreClient {
  async function sendRequest<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await fetch(`${storeUrl}/customers/${await getCustomerId()}/${path}`, {
      method,
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return response.json();
  }

  return {
    getOffers: () => sendRequest('GET', 'offers'),
    checkOut: (storeType, request) => sendRequest('POST', 'purchases', {storeType, ...request}),
    listPurchases: () => sendRequest('GET', 'purchases'),
    finishPurchase: (purchaseToken) => sendRequest('POST', `purchases/${purchaseToken}/finish`),
    applyEvent: (event) => sendRequest('POST', 'events', {event}),
    getSettings: () => sendRequest('GET', 'settings'),
    updateSettings: (changes) => sendRequest('PATCH', 'settings', changes),
  };
}
