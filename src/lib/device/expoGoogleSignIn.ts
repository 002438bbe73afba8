import {applicationId} from 'expo-application';
import {AuthRequest, exchangeCodeAsync} from 'expo-auth-session';
import type {GoogleSignIn} from './googleSignIn';

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Runs the authorization code flow with PKCE for this platform's OAuth client. */
export function createExpoGoogleSignIn(clientId: string): GoogleSignIn {
  const redirectUri = `${applicationId}:/oauthredirect`;
  return {
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email', 'profile'],
        extraParams: {prompt: 'select_account'},
      });
      const result = await request.promptAsync(DISCOVERY);
      if (result.type !== 'success' || !result.params.code) return null;

      const {idToken} = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code,
          extraParams: {code_verifier: request.codeVerifier ?? ''},
        },
        DISCOVERY,
      );
      if (!idToken) throw new Error('Google token response has no id_token');
      return idToken;
    },
  };
}
