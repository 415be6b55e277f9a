/** Google's redirect is consumed by expo-auth-session. It is not a route, so it navigates nowhere. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes('oauthredirect') ? null : path;
}
