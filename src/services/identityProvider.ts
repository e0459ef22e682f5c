import { AuthRequest, type AuthRequestConfig, Prompt } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";

import type { AuthProvider } from "@/api/generated";
import { AUTH_RETURN_URL } from "@/helpers/auth/authReturnUrl";

import type { AppConfig } from "./appConfig";

export interface IdentityCredential {
  idToken: string;
  /** The raw nonce. `idToken` carries its SHA-256. */
  nonce: string;
  /** Apple's authorization code, which the server exchanges for a revocable token. */
  code?: string;
}

export interface IdentityProvider {
  /** Resolves to null when the user cancels, and rejects when the provider refuses. */
  requestCredential(provider: AuthProvider): Promise<IdentityCredential | null>;
}

interface ProviderSettings extends Omit<AuthRequestConfig, "clientId" | "redirectUri"> {
  authorizationEndpoint: string;
}

const PROVIDER_SETTINGS: Record<AuthProvider, ProviderSettings> = {
  apple: {
    authorizationEndpoint: "https://appleid.apple.com/auth/authorize",
    responseType: "code id_token",
    scopes: ["email"],
    extraParams: { response_mode: "form_post" },
  },
  google: {
    authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
    responseType: "code",
    scopes: ["openid", "email"],
    prompt: Prompt.SelectAccount,
  },
};

const APPLE_CANCELLATION_ERROR = "user_cancelled_authorize";

export function createIdentityProvider({
  apiUrl,
  clientIds,
}: Pick<AppConfig, "apiUrl" | "clientIds">): IdentityProvider {
  return {
    async requestCredential(provider) {
      const { authorizationEndpoint, extraParams, ...settings } = PROVIDER_SETTINGS[provider];
      const nonce = randomUUID();
      const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const request = new AuthRequest({
        ...settings,
        clientId: clientIds[provider],
        redirectUri: `${apiUrl}/auth/${provider}/callback`,
        usePKCE: false,
        extraParams: { ...extraParams, nonce: hashedNonce },
      });

      // promptAsync would wait for redirectUri, but the server redirects on to AUTH_RETURN_URL.
      const authUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
      const browserResult = await openAuthSessionAsync(authUrl, AUTH_RETURN_URL);
      if (browserResult.type !== "success") return null;

      const result = request.parseReturnUrl(browserResult.url);
      if (!("params" in result) || result.params.error === APPLE_CANCELLATION_ERROR) return null;
      if (result.error) throw result.error;
      const { id_token: idToken, code } = result.params;
      if (!idToken) throw new Error(`The ${provider} return URL has no id_token parameter`);
      return { idToken, nonce, code };
    },
  };
}
