import { STATUS_CODES } from "node:http";
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";
import { jsonBodyParser } from "./bodyParsers.ts";
import { problemSchema } from "./problem.ts";
import type { Route } from "./route.ts";

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "sessionToken", { type: "http", scheme: "bearer" });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Toothnote API", version: "1.0.0" },
  });
}

function describeRoute(route: Route): RouteConfig {
  const status = route.status ?? 200;
  const { mediaType } = route.bodyParser ?? jsonBodyParser;
  return {
    operationId: route.operationId,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    summary: route.summary,
    security: route.isPublic ? [] : [{ sessionToken: [] }],
    request: {
      params: route.params as z.ZodObject | undefined,
      query: route.query as z.ZodObject | undefined,
      body: route.body && { required: true, content: { [mediaType]: { schema: route.body } } },
    },
    responses: {
      [status]: {
        description: STATUS_CODES[status] ?? "",
        content: route.response && { "application/json": { schema: route.response } },
      },
      default: {
        description: "Error",
        content: { "application/problem+json": { schema: problemSchema } },
      },
    },
  };
}
