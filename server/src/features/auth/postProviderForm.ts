import { ProblemError } from "../../http/problem.ts";
import { SECOND_MS } from "../../time/durations.ts";

const PROVIDER_TIMEOUT_MS = 5 * SECOND_MS;

/** Posts to an OAuth endpoint. Status 400 is a refused grant; any other failure is an outage. */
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
  const code = response.status === 400 ? "invalid_id_token" : "provider_unavailable";
  throw new ProblemError(code, `POST ${url} returned status ${response.status}`);
}
