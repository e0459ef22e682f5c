import { ApiError, type ApiErrorCode } from "@/api/apiError";

export type FailureKind =
  | "network"
  | "timeout"
  | "server"
  | "rateLimit"
  | "dailyLimit"
  | "photos"
  | "answers"
  | "consent"
  | "allowance";

/** A submission failure that is not an error response. */
export class SubmissionError extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind) {
    super(`Report submission failed with kind "${kind}"`);
    this.name = "SubmissionError";
    this.kind = kind;
  }
}

const KIND_BY_ERROR_CODE: Partial<Record<ApiErrorCode, FailureKind>> = {
  network_error: "network",
  rate_limited: "rateLimit",
  daily_limit_reached: "dailyLimit",
  invalid_answers: "answers",
  mode_mismatch: "answers",
  consent_required: "consent",
  profile_incomplete: "consent",
  allowance_used: "allowance",
};

export function getFailureKind(error: unknown): FailureKind {
  if (error instanceof SubmissionError) return error.kind;
  return (error instanceof ApiError && KIND_BY_ERROR_CODE[error.code]) || "server";
}
