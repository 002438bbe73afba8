import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import type {CustomerSettings} from './fakeStoreProtocol';
import type {FakeSubscription} from './fakeSubscription';

export interface FakeStoreState {
  /** Oldest first. */
  subscriptions: FakeSubscription[];
  settingsByCustomerId: Record<string, CustomerSettings>;
}

const STATE_FILE_NAME = 'fake-store.json';

export function loadState(stateDirectory: string | null): FakeStoreState {
  const filePath = stateDirectory && path.join(stateDirectory, STATE_FILE_NAME);
  if (filePath && existsSync(filePath)) return JSON.parse(readFileSync(filePath, 'utf8'));
  return {subscriptions: [], settingsByCustomerId: {}};
}

export function saveState(stateDirectory: string, state: FakeStoreState): void {
  writeFileSync(path.join(stateDirectory, STATE_FILE_NAME), JSON.stringify(state));
}

export function getSettings(state: FakeStoreState, customerId: string): CustomerSettings {
  return state.settingsByCustomerId[customerId] ?? {checkoutOutcome: 'purchased', hasOutage: false};
}

export function listSubscriptions(state: FakeStoreState, customerId: string): FakeSubscription[] {
  return state.subscriptions.filter((subscription) => subscription.customerId === customerId);
}

export function findSubscription(
  state: FakeStoreState,
  purchaseToken: string,
): FakeSubscription | undefined {
  return state.subscriptions.findLast((item) => item.purchaseToken === purchaseToken);
}
