/** Google's redirect is meant for expo-auth-session, but the router receives it too. */
export function redirectSystemPath({path}: {path: string}): string | null {
  return path.includes('/oauthredirect') ? null : path;
}
