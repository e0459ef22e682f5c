import { z } from "zod";
import { searchTextSchema } from "../../http/fieldSchemas.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { placeSchema } from "./schemas.ts";
import { searchPlaces } from "./service.ts";

export const placeRoutes: Route[] = [
  defineRoute({
    operationId: "searchPlaces",
    method: "get",
    path: "/places",
    summary: "Suggest up to 10 towns, villages or postcodes",
    query: z.object({ q: searchTextSchema.min(2) }),
    rateLimit: "search",
    response: z.array(placeSchema),
    handle: ({ db }, { query }) => searchPlaces(db, query.q),
  }),
];
