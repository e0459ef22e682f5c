import AxiosMockAdapter from "axios-mock-adapter";

import type { Problem, ProblemCode } from "@/api/generated";
import { client } from "@/api/generated/client.gen";

/** Answers the app's HTTP requests. URLs are paths with their query; an unmatched one is a 404. */
export const apiMock = new AxiosMockAdapter(client.instance);

export function buildProblem(code: ProblemCode, overrides: Partial<Problem> = {}): Problem {
  return { type: "about:blank", title: "Error", status: 400, code, detail: code, ...overrides };
}

/** A reply handler that never responds, for loading and busy states. */
export function replyNever(): Promise<never> {
  return new Promise(() => {});
}

/** Returns the parsed JSON bodies of the requests that were sent to `url`, oldest first. */
export function getRequestBodies(method: "post" | "put", url: string): unknown[] {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data));
}
