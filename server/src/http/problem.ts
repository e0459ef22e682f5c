import { STATUS_CODES } from "node:http";
import { z } from "zod";

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_answers: 400,
  invalid_date_of_birth: 400,
  relay_email: 400,
  photo_unreadable: 400,
  invalid_session: 401,
  invalid_id_token: 401,
  profile_incomplete: 403,
  consent_required: 403,
  not_found: 404,
  allowance_used: 409,
  mode_mismatch: 409,
  report_not_editable: 409,
  report_not_ready: 409,
  match_criteria_missing: 409,
  duplicate_booking: 409,
  booking_not_failed: 409,
  no_booking_email: 409,
  body_too_large: 413,
  photo_too_large: 413,
  rate_limited: 429,
  daily_limit_reached: 429,
  internal_error: 500,
  provider_unavailable: 503,
  storage_unavailable: 503,
  database_unavailable: 503,
} as const;

export type ProblemCode = keyof typeof STATUS_BY_CODE;

export const problemSchema = z
  .object({
    type: z.literal("about:blank"),
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(STATUS_BY_CODE) as ProblemCode[]).meta({ id: "ProblemCode" }),
    detail: z.string(),
    resetDate: z.iso.date().optional().describe("Present when code is allowance_used."),
    nextRequestAt: z.iso.datetime().optional().describe("Present when code is duplicate_booking."),
  })
  .meta({ id: "Problem", description: "An RFC 9457 problem document." });

export type Problem = z.infer<typeof problemSchema>;

type ProblemOptions = Pick<Problem, "resetDate" | "nextRequestAt"> & ErrorOptions;

/** An expected failure. The error handler sends `problem` as the response body. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, detail: string, { cause, ...extensions }: ProblemOptions = {}) {
    super(detail, { cause });
    const status = STATUS_BY_CODE[code];
    const title = STATUS_CODES[status] ?? code;
    this.problem = { type: "about:blank", title, status, code, detail, ...extensions };
  }
}
