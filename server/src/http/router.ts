import { Router, type RequestHandler, type Response } from "express";
import type { Dependencies } from "../dependencies.ts";
import { authenticateRequest } from "../features/auth/sessions.ts";
import { jsonBodyParser } from "./bodyParsers.ts";
import { createRateLimiters } from "./rateLimiters.ts";
import type { Route } from "./route.ts";

/** Mounts each route as: authentication, rate limit, body parser, validation, handler. */
export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = Router();
  const rateLimiters = createRateLimiters(dependencies.settings);
  for (const route of routes) {
    const middleware = [createAuthenticator(dependencies, route)];
    if (route.rateLimit) middleware.push(rateLimiters[route.rateLimit]);
    if (route.body) middleware.push((route.bodyParser ?? jsonBodyParser).middleware);
    router[route.method](route.path, ...middleware, async (request, response) => {
      const result = await route.execute(dependencies, request, response.locals.session);
      sendResult(response, route, result);
    });
  }
  return router;
}

function createAuthenticator({ db, clock }: Dependencies, route: Route): RequestHandler {
  return async ({ headers }, { locals }, next) => {
    locals.operationId = route.operationId;
    if (!route.isPublic) {
      locals.session = await authenticateRequest(db, headers.authorization, clock.now());
    }
    next();
  };
}

function sendResult(response: Response, route: Route, result: unknown): void {
  response.status(route.status ?? 200);
  if (route.status === 303) response.location(String(result));
  if (route.response) response.json(result);
  else response.end();
}
