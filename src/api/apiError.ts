import { isAxiosError } from "axios";

import type { Problem, ProblemCode } from "./generated";

/** `network_error`: no response arrived. `unexpected_response`: it was no problem document. */
export type ApiErrorCode = ProblemCode | "network_error" | "unexpected_response";

/** The rejection reason of every API call. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | undefined;
  readonly problem: Problem | undefined;

  constructor(cause: unknown) {
    const response = isAxiosError<Problem | undefined>(cause) ? cause.response : undefined;
    const problem = response?.data?.code ? response.data : undefined;
    const code = problem?.code ?? (response ? "unexpected_response" : "network_error");
    super(problem?.detail ?? `API request failed with code ${code}`, { cause });
    this.name = "ApiError";
    this.code = code;
    this.status = response?.status;
    this.problem = problem;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}
