import { z } from "zod";
import { singleLineTextSchema } from "../../http/fieldSchemas.ts";
import { placeSchema } from "../places/schemas.ts";
import { practiceSchema, treatmentSchema } from "../practices/schemas.ts";

export const prioritySchema = z
  .enum(["nhs", "distance", "rating", "treatment"])
  .meta({ id: "Priority" });

export const matchCriteriaInputSchema = z
  .object({
    placeId: singleLineTextSchema.min(1).max(100),
    priority: prioritySchema,
    treatment: treatmentSchema.optional(),
  })
  .refine((input) => input.priority !== "treatment" || input.treatment !== undefined, {
    path: ["treatment"],
    error: 'is required when priority is "treatment"',
  })
  .meta({ id: "MatchCriteriaInput" });

export const matchCriteriaSchema = z
  .object({
    location: z.object({ ...placeSchema.shape, confirmedAt: z.iso.datetime() }),
    priority: prioritySchema,
    treatment: treatmentSchema.optional(),
  })
  .meta({ id: "MatchCriteria" });

export const matchSchema = z
  .object({
    rank: z.int(),
    distanceKm: z.number(),
    priorityScore: z.number(),
    practice: practiceSchema,
  })
  .meta({ id: "Match" });

export const matchListSchema = z
  .object({ ...matchCriteriaSchema.shape, radiusKm: z.int(), matches: z.array(matchSchema) })
  .meta({ id: "MatchList" });

export type Priority = z.infer<typeof prioritySchema>;
export type MatchCriteria = z.infer<typeof matchCriteriaSchema>;
export type MatchList = z.infer<typeof matchListSchema>;
