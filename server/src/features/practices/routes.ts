import { z } from "zod";
import { searchTextSchema } from "../../http/fieldSchemas.ts";
import { ProblemError } from "../../http/problem.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { getAgeGroup } from "./ageGroup.ts";
import { findPractice } from "./queries.ts";
import { practiceIdSchema, practiceSchema } from "./schemas.ts";
import { searchPractices } from "./searchPractices.ts";

export const practiceRoutes: Route[] = [
  defineRoute({
    operationId: "searchPractices",
    method: "get",
    path: "/practices",
    summary: "Find up to 20 practices by name, optionally followed by a town or postcode",
    query: z.object({ name: searchTextSchema.min(3) }),
    rateLimit: "search",
    response: z.array(practiceSchema),
    handle: ({ db, clock }, { query, user }) =>
      searchPractices(db, query.name, getAgeGroup(user, clock.now())),
  }),
  defineRoute({
    operationId: "getPractice",
    method: "get",
    path: "/practices/:id",
    summary: "Get a practice",
    params: z.object({ id: practiceIdSchema }),
    response: practiceSchema,
    handle: async ({ db, clock }, { params, user }) => {
      const practice = await findPractice(db, params.id, getAgeGroup(user, clock.now()));
      if (!practice) throw new ProblemError("not_found", `No practice has id "${params.id}"`);
      return practice;
    },
  }),
];
