import type { RequestHandler } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import type { RateLimitName, Settings } from "../dependencies.ts";
import { MINUTE_MS } from "../time/durations.ts";
import { ProblemError } from "./problem.ts";

/** Counts per process: by user on authenticated routes, and by client address on public ones. */
export function createRateLimiters(settings: Settings): Record<RateLimitName, RequestHandler> {
  function createRateLimiter(name: RateLimitName): RequestHandler {
    const limit = settings.requestsPerMinute[name];
    return rateLimit({
      windowMs: MINUTE_MS,
      limit,
      standardHeaders: true,
      legacyHeaders: false,
      keyGenerator: (request, response) =>
        response.locals.session?.user.id ?? ipKeyGenerator(request.ip ?? ""),
      handler: (_request, _response, next) =>
        next(new ProblemError("rate_limited", `${name} is limited to ${limit} requests a minute`)),
    });
  }

  return {
    signIn: createRateLimiter("signIn"),
    search: createRateLimiter("search"),
    write: createRateLimiter("write"),
  };
}
