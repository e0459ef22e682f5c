import { z } from "zod";

export const MAX_SUGGESTION_COUNT = 10;

export const placeSchema = z
  .object({
    placeId: z.string(),
    label: z.string().describe('The name, then its area after ", ": "Leeds, Kent".'),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: "Place" });

export type Place = z.infer<typeof placeSchema>;
