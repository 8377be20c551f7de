import type * as ExpoAuthSession from 'expo-auth-session';
import type * as ExpoWebBrowser from 'expo-web-browser';

/** The public half of the deployment's OAuth client. */
export interface FitnessClient {
  authorizationEndpoint: string;
  clientId: string;
  scope: string;
  /** The HTTPS function that receives Google's answer and forwards it to `returnUrl`. */
  redirectUri: string;
  /** A URL with the app's own scheme. */
  returnUrl: string;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

export interface FitnessAuthorization {
  /** Opens Google's consent page. Resolves to null when the user closes it or declines. */
  requestGrant(client: FitnessClient): Promise<AuthorizationGrant | null>;
}

export function createFitnessAuthorization(
  authSession: typeof ExpoAuthSession,
  webBrowser: typeof ExpoWebBrowser,
): FitnessAuthorization {
  return {
    async requestGrant({ authorizationEndpoint, clientId, scope, redirectUri, returnUrl }) {
      const request = new authSession.AuthRequest({
        clientId,
        redirectUri,
        scopes: [scope],
        usePKCE: true,
        // With these two, Google issues a refresh token on every link and not only on the first.
        prompt: authSession.Prompt.Consent,
        extraParams: { access_type: 'offline' },
      });
      // `promptAsync` would wait for `redirectUri`, which never reaches the app.
      const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
      const browserResult = await webBrowser.openAuthSessionAsync(url, returnUrl);
      if (browserResult.type !== 'success') return null;
      // `parseReturnUrl` reports an error unless `state` is the one of this request.
      return toGrant(request.parseReturnUrl(browserResult.url), request.codeVerifier);
    },
  };
}

function toGrant(
  result: ExpoAuthSession.AuthSessionResult,
  codeVerifier: string | undefined,
): AuthorizationGrant | null {
  if (result.type === 'success' && result.params.code && codeVerifier) {
    return { code: result.params.code, codeVerifier };
  }
  const errorCode = result.type === 'error' ? result.error?.code : 'missing_code';
  if (errorCode === 'access_denied') return null;
  throw new Error(`Authorization failed with error=${errorCode}`);
}
