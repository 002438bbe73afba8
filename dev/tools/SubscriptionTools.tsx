export function SubscriptionTools(): null {
  return null;
}
