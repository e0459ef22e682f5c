import { z } from "zod";
import { uuidParamsSchema } from "../../http/fieldSchemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { discardReport } from "./discardReports.ts";
import { getReport, listReadyReports } from "./queries.ts";
import { readyReportSchema, reportInputSchema, reportSchema } from "./schemas.ts";
import { startReport } from "./startReport.ts";

export const reportRoutes: Route[] = [
  defineRoute({
    operationId: "startReport",
    method: "post",
    path: "/reports",
    summary: "Create or resume the report of a questionnaire",
    rateLimit: "write",
    body: reportInputSchema,
    response: reportSchema,
    handle: (dependencies, { user, body }) => startReport(dependencies, user.id, body),
  }),
  defineRoute({
    operationId: "listReports",
    method: "get",
    path: "/reports",
    summary: "List ready reports, newest first",
    response: z.array(readyReportSchema),
    handle: ({ db }, { user }) => listReadyReports(db, user.id),
  }),
  defineRoute({
    operationId: "getReport",
    method: "get",
    path: "/reports/:id",
    summary: "Get a report in any status",
    params: uuidParamsSchema,
    response: reportSchema,
    handle: ({ db }, { user, params }) => getReport(db, user.id, params.id),
  }),
  defineRoute({
    operationId: "discardReport",
    method: "delete",
    path: "/reports/:id",
    summary: "Discard an unfinished report with its photos and answers",
    params: uuidParamsSchema,
    status: 204,
    handle: (dependencies, { user, params }) => discardReport(dependencies, user.id, params.id),
  }),
];
