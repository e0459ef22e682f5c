import { create as createHttpClient } from "axios";
import { create } from "zustand";

import type { AuthProvider } from "@/api/generated";
import type { IdentityCredential, IdentityProvider } from "@/services/identityProvider";

import { standInUrl } from "../devConfig";

export interface TestLogin {
  subject: string;
  email: string;
  label: string;
  description: string;
}

interface TestLoginPrompt {
  provider: AuthProvider;
  /** Set while TestLoginSheet is open. Null as the argument cancels. */
  resolveLogin?: (login: TestLogin | null) => void;
}

const standInClient = createHttpClient({ baseURL: standInUrl });

export const useTestLoginPrompt = create<TestLoginPrompt>(() => ({ provider: "apple" }));

export async function listTestLogins(): Promise<TestLogin[]> {
  return (await standInClient.get<TestLogin[]>("/test-logins")).data;
}

/** Gets a signed ID token from the local identity provider, for the login that is chosen. */
export const testLoginIdentityProvider: IdentityProvider = {
  async requestCredential(provider) {
    const login = await new Promise<TestLogin | null>((resolveLogin) => {
      useTestLoginPrompt.setState({ provider, resolveLogin });
    });
    useTestLoginPrompt.setState({ resolveLogin: undefined });
    if (!login) return null;

    const { subject, email } = login;
    return (
      await standInClient.post<IdentityCredential>("/id-tokens", { provider, subject, email })
    ).data;
  },
};
