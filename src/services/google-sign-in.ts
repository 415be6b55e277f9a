import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

export interface GoogleSignIn {
  /** Resolves to null if the user cancels. */
  requestIdToken(): Promise<string | null>;
}

/** Runs the authorization code flow with PKCE. `clientId` is this platform's OAuth client. */
export function createGoogleSignIn(clientId: string): GoogleSignIn {
  const redirectUri = `${applicationId}:/oauthredirect`;
  return {
    async requestIdToken() {
      const request = new AuthRequest({ clientId, redirectUri, scopes: ['openid', 'email'] });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error(`Google authorization failed with error=${result.params.error}.`);
      }
      if (result.type !== 'success') return null;

      const code = result.params.code ?? '';
      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const tokens = await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams },
        discovery,
      );
      if (!tokens.idToken) throw new Error('The Google token response has no id_token.');
      return tokens.idToken;
    },
  };
}
