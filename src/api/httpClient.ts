import { HttpStatusCode, isAxiosError } from "axios";

import { ApiError } from "./apiError";
import { client } from "./generated/client.gen";

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  apiUrl: string;
  getSessionToken: () => string | null;
  onSessionRejected: () => void;
}

/** Configures the generated SDK's axios instance, and returns a function that undoes it. */
export function configureHttpClient({
  apiUrl,
  getSessionToken,
  onSessionRejected,
}: HttpClientOptions): () => void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => getSessionToken() ?? undefined,
  });

  const interceptors = client.instance.interceptors.response;
  const interceptorId = interceptors.use(undefined, (error: unknown) => {
    // A refused sign-in and a late response to an earlier session are also 401s.
    const isCurrentTokenRejected =
      isAxiosError(error) &&
      error.response?.status === HttpStatusCode.Unauthorized &&
      error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
    if (isCurrentTokenRejected) onSessionRejected();
    throw new ApiError(error);
  });
  return () => interceptors.eject(interceptorId);
}
