import { z } from "zod";
import { ProblemError } from "../../http/problem.ts";
import { SECOND_MS } from "../../time/durations.ts";

const PROVIDER_TIMEOUT_MS = 5 * SECOND_MS;

const oauthErrorSchema = z.object({ error: z.string() }).catch({ error: "unknown" });

/** Posts to an OAuth endpoint. Only `invalid_grant` is the caller's fault; the rest are a 503. */
export async function postProviderForm(
  url: string,
  fields: Record<string, string>,
): Promise<Response> {
  const response = await fetch(url, {
    method: "POST",
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new ProblemError("provider_unavailable", `POST ${url} failed`, { cause });
  });
  if (response.ok) return response;

  const { error } = oauthErrorSchema.parse(await response.json().catch(() => null));
  const code = error === "invalid_grant" ? "invalid_id_token" : "provider_unavailable";
  throw new ProblemError(code, `POST ${url} returned status ${response.status}, error "${error}"`);
}
