import type { Dependencies, Settings } from "../../dependencies.ts";
import type { CallbackFields } from "./schemas.ts";

/** The request supplies query values only, so it cannot redirect anywhere but `appReturnUrl`. */
export function buildAppReturnUrl({ appReturnUrl }: Settings, fields: CallbackFields): string {
  const url = new URL(appReturnUrl);
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  return url.href;
}

/** Exchanges the code on the server, because a Web client's secret cannot ship in the app. */
export async function exchangeGoogleCallback(
  { identityProviders, logger }: Dependencies,
  { state, code, error }: CallbackFields,
): Promise<CallbackFields> {
  if (!code) return { state, error: error ?? "invalid_request" };
  try {
    return { state, id_token: await identityProviders.google.exchangeCode(code) };
  } catch (exchangeError) {
    logger.warn({ err: exchangeError }, "Google code exchange failed");
    return { state, error: "temporarily_unavailable" };
  }
}
