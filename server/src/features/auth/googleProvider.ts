import { z } from "zod";
import { createIdTokenVerifier, type IdTokenVerifier } from "./idTokenVerifier.ts";
import { postProviderForm } from "./postProviderForm.ts";

export const GOOGLE_ENDPOINTS = {
  issuers: ["https://accounts.google.com", "accounts.google.com"],
  jwksUrl: "https://www.googleapis.com/oauth2/v3/certs",
  tokenUrl: "https://oauth2.googleapis.com/token",
};

export interface GoogleProviderOptions {
  endpoints: typeof GOOGLE_ENDPOINTS;
  /** The ID of a Web client, which serves both platforms. */
  clientId: string;
  clientSecret: string;
  redirectUri: string;
}

export interface GoogleProvider {
  verifyIdToken: IdTokenVerifier;
  /** Returns the ID token. */
  exchangeCode(code: string): Promise<string>;
}

const tokenResponseSchema = z.object({ id_token: z.string() });

export function createGoogleProvider(options: GoogleProviderOptions): GoogleProvider {
  const { endpoints, clientId } = options;
  return {
    verifyIdToken: createIdTokenVerifier({ ...endpoints, clientId }),

    async exchangeCode(code) {
      const response = await postProviderForm(endpoints.tokenUrl, {
        client_id: clientId,
        client_secret: options.clientSecret,
        grant_type: "authorization_code",
        redirect_uri: options.redirectUri,
        code,
      });
      return tokenResponseSchema.parse(await response.json()).id_token;
    },
  };
}
