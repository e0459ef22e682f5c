import { z } from "zod";
import { uuidParamsSchema } from "../../http/fieldSchemas.ts";
import { ProblemError } from "../../http/problem.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { findPlace } from "../places/service.ts";
import { getAgeGroup } from "../practices/ageGroup.ts";
import { assertReportReady } from "../reports/queries.ts";
import { rankMatches } from "./rankMatches.ts";
import { findMatchCriteria, saveMatchCriteria } from "./queries.ts";
import { matchCriteriaInputSchema, matchCriteriaSchema, matchListSchema } from "./schemas.ts";

export const matchRoutes: Route[] = [
  defineRoute({
    operationId: "setMatchCriteria",
    method: "put",
    path: "/reports/:id/match-criteria",
    summary: "Confirm the location and priority for a report's matches",
    params: uuidParamsSchema,
    body: matchCriteriaInputSchema,
    response: matchCriteriaSchema,
    handle: async ({ db, clock }, { params, body, user }) => {
      await assertReportReady(db, user.id, params.id);
      const place = await findPlace(db, body.placeId);
      if (!place) throw new ProblemError("not_found", `No place has placeId "${body.placeId}"`);
      const criteria = {
        location: { ...place, confirmedAt: clock.now().toISOString() },
        priority: body.priority,
        treatment: body.priority === "treatment" ? body.treatment : undefined,
      };
      await saveMatchCriteria(db, params.id, criteria);
      return criteria;
    },
  }),
  defineRoute({
    operationId: "getMatches",
    method: "get",
    path: "/matches",
    summary: "Rank up to 20 practices by a report's confirmed location and priority",
    query: z.object({ reportId: z.uuid() }),
    response: matchListSchema,
    handle: async ({ db, clock }, { query: { reportId }, user }) => {
      await assertReportReady(db, user.id, reportId);
      const criteria = await findMatchCriteria(db, reportId);
      if (!criteria) {
        throw new ProblemError("match_criteria_missing", `Report ${reportId} has no criteria`);
      }
      return rankMatches(db, criteria, getAgeGroup(user, clock.now()));
    },
  }),
];
