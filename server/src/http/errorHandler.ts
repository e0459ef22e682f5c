import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { isConnectionError } from "../db/database.ts";
import { MAX_BODY_BYTES } from "./bodyParsers.ts";
import { ProblemError } from "./problem.ts";

/** Matches the errors that Express and its body parsers raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { problem } = toProblemError(error);
    if (problem.status >= 500) logger.error({ err: error }, "Request failed");
    if (problem.status === 401) response.set("WWW-Authenticate", "Bearer");
    response.status(problem.status).type("application/problem+json").json(problem);
  };
}

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  // The photo store's and the providers' socket errors arrive wrapped in a ProblemError.
  if (isConnectionError(error)) {
    return new ProblemError("database_unavailable", "PostgreSQL did not answer");
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (!clientError.success) return new ProblemError("internal_error", "The request failed");
  if (clientError.data.status === 413) {
    return new ProblemError("body_too_large", `The body must be at most ${MAX_BODY_BYTES} bytes`);
  }
  return new ProblemError("invalid_request", "The request's URL or body is malformed");
}
