import { sql } from "kysely";
import { ProblemError } from "../../http/problem.ts";
import { definePublicRoute, type Route } from "../../http/route.ts";

export const healthRoutes: Route[] = [
  definePublicRoute({
    operationId: "checkHealth",
    method: "get",
    path: "/health",
    summary: "Check that the database answers",
    status: 204,
    handle: async ({ db }) => {
      await sql`SELECT 1`.execute(db).catch((cause: unknown) => {
        throw new ProblemError("database_unavailable", "PostgreSQL did not answer", { cause });
      });
    },
  }),
];
