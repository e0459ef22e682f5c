import { z } from "zod";
import { singleLineTextSchema } from "../../http/fieldSchemas.ts";

export const practiceIdSchema = singleLineTextSchema.min(1).max(100);

export const treatmentSchema = z
  .enum([
    "Check-ups",
    "Hygienist",
    "Fillings",
    "Root canal",
    "Extractions",
    "Crowns and bridges",
    "Dentures",
    "Implants",
    "Braces and aligners",
    "Whitening",
    "Emergency care",
    "Sedation",
  ])
  .meta({ id: "Treatment" });

export const nationSchema = z
  .enum(["england", "scotland", "wales", "northern_ireland"])
  .meta({ id: "Nation" });

export const openingIntervalSchema = z
  .object({
    day: z.int().min(0).max(6).describe("0 is Sunday."),
    open: z.string().describe("HH:MM"),
    close: z.string().describe("HH:MM, later than open; at most 24:00."),
  })
  .meta({ id: "OpeningInterval" });

export const practiceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    addressLines: z.array(z.string()),
    town: z.string().nullable(),
    postcode: z.string(),
    nation: nationSchema,
    lat: z.number(),
    lng: z.number(),
    isLocationApproximate: z.boolean(),
    hours: z.array(openingIntervalSchema).describe("Empty when the hours are not listed."),
    treatments: z.array(z.string()),
    nhsAccepting: z.boolean().nullable().describe("For the user's age group; null when unknown."),
    nhsConfirmedOn: z.iso.date().nullable(),
    googleRating: z.number().nullable(),
    ratingCount: z.int().nullable(),
    acceptsRequests: z.boolean(),
    isListed: z.boolean().describe("False once the practice has left its register."),
    registerUrl: z.string(),
    websiteUrl: z.string().nullable(),
  })
  .meta({ id: "Practice" });

export type Treatment = z.infer<typeof treatmentSchema>;
export type Nation = z.infer<typeof nationSchema>;
export type OpeningInterval = z.infer<typeof openingIntervalSchema>;
export type Practice = z.infer<typeof practiceSchema>;
