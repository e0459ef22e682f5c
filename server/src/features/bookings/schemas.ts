import { z } from "zod";
import { multilineTextSchema } from "../../http/fieldSchemas.ts";
import { practiceIdSchema } from "../practices/schemas.ts";

const bookingStatusSchema = z.enum(["queued", "sent", "failed"]).meta({ id: "BookingStatus" });

export const bookingPreviewInputSchema = z
  .object({
    practiceId: practiceIdSchema,
    reportId: z.uuid().nullish().describe("Required when includeSummary is true."),
    note: multilineTextSchema.max(300),
    includeSummary: z.boolean(),
  })
  .meta({ id: "BookingPreviewInput" });

export const bookingInputSchema = z
  .object({ ...bookingPreviewInputSchema.shape, hasConsent: z.literal(true) })
  .meta({ id: "BookingInput" });

export const bookingPreviewSchema = z
  .object({ subject: z.string(), text: z.string(), replyTo: z.string() })
  .meta({ id: "BookingPreview" });

export const bookingRequestSchema = z
  .object({
    id: z.uuid(),
    practiceId: z.string(),
    practiceName: z.string(),
    reportId: z.uuid().nullable(),
    note: z.string(),
    includeSummary: z.boolean(),
    status: bookingStatusSchema,
    createdAt: z.iso.datetime(),
    sentAt: z.iso.datetime().nullable(),
    nextRequestAt: z.iso
      .datetime()
      .nullable()
      .describe("When this practice can be sent another request; null when status is failed."),
  })
  .meta({ id: "BookingRequest" });

export type BookingStatus = z.infer<typeof bookingStatusSchema>;
export type BookingInput = z.infer<typeof bookingPreviewInputSchema>;
export type BookingPreview = z.infer<typeof bookingPreviewSchema>;
export type BookingRequest = z.infer<typeof bookingRequestSchema>;
