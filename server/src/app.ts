import express, { type Express } from "express";
import helmet from "helmet";
import type { Dependencies } from "./dependencies.ts";
import { createErrorHandler } from "./http/errorHandler.ts";
import { ProblemError } from "./http/problem.ts";
import { createRequestLogger } from "./http/requestLogger.ts";
import { createRouter } from "./http/router.ts";
import { routes } from "./routes.ts";

export function createApp(dependencies: Dependencies): Express {
  const { logger, settings } = dependencies;
  return express()
    .set("trust proxy", settings.trustedProxyCount)
    .set("etag", false)
    .use(createRequestLogger(logger))
    .use(helmet())
    .use((_request, response, next) => {
      // Keeps health data out of proxy caches and the phone's HTTP cache.
      response.set("Cache-Control", "no-store");
      next();
    })
    .use(createRouter(dependencies, routes))
    .use(() => {
      throw new ProblemError("not_found", "No route matches the method and path");
    })
    .use(createErrorHandler(logger));
}
