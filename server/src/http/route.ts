import assert from "node:assert/strict";
import type { Request } from "express";
import type { z } from "zod";
import type { User } from "../db/accountTables.ts";
import type { Dependencies, RateLimitName } from "../dependencies.ts";
import type { BodyParser } from "./bodyParsers.ts";
import { ProblemError } from "./problem.ts";

/** The part of a route that both request validation and openapi.json are built from. */
export interface RouteContract<
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  method: "get" | "post" | "put" | "delete";
  /** In Express syntax, for example `/reports/:id`. */
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Defaults to `jsonBodyParser`. */
  bodyParser?: BodyParser;
  rateLimit?: RateLimitName;
  /** Defaults to 200. With 303, the handler's result is the Location header. */
  status?: 201 | 202 | 204 | 303;
  response?: z.ZodType<Result>;
}

export interface Session {
  user: User;
  tokenHash: string;
}

export interface Route extends RouteContract {
  isPublic: boolean;
  execute(dependencies: Dependencies, request: Request, session?: Session): Promise<unknown>;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

interface RouteDefinition<Params, Query, Body, Result, Context> extends RouteContract<
  Params,
  Query,
  Body,
  Result
> {
  handle(
    dependencies: Dependencies,
    input: RouteInput<Params, Query, Body> & Context,
  ): NoInfer<Result> | Promise<NoInfer<Result>>;
}

/** Defines a route that requires a session token. */
export function defineRoute<Params, Query, Body, Result>(
  definition: RouteDefinition<Params, Query, Body, Result, Session>,
): Route {
  return {
    ...definition,
    isPublic: false,
    execute: async (dependencies, request, session) => {
      assert(session, `${definition.operationId} was executed without a session`);
      return definition.handle(dependencies, { ...parseRequest(definition, request), ...session });
    },
  };
}

export function definePublicRoute<Params, Query, Body, Result>(
  definition: RouteDefinition<Params, Query, Body, Result, unknown>,
): Route {
  return {
    ...definition,
    isPublic: true,
    execute: async (dependencies, request) =>
      definition.handle(dependencies, parseRequest(definition, request)),
  };
}

function parseRequest<Params, Query, Body>(
  contract: RouteContract<Params, Query, Body>,
  request: Request,
): RouteInput<Params, Query, Body> {
  return {
    params: parseRequestPart("params", contract.params, request.params),
    query: parseRequestPart("query", contract.query, request.query),
    body: parseRequestPart("body", contract.body, request.body),
  };
}

function parseRequestPart<Value>(
  partName: string,
  schema: z.ZodType<Value> | undefined,
  input: unknown,
): Value {
  // Without a schema, Value is inferred as unknown, so a handler cannot read the part.
  if (!schema) return undefined as Value;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const messages = result.error.issues.map(
    (issue) => `${[partName, ...issue.path].join(".")}: ${issue.message}`,
  );
  throw new ProblemError("invalid_request", messages.join("; "));
}
