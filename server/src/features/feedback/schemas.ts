import { z } from "zod";
import { multilineTextSchema } from "../../http/fieldSchemas.ts";

const feedbackKindSchema = z.enum(["feedback", "contact"]).meta({ id: "FeedbackKind" });

export const feedbackInputSchema = z
  .object({ kind: feedbackKindSchema, body: multilineTextSchema.min(1).max(2000) })
  .meta({ id: "FeedbackInput" });

export type FeedbackKind = z.infer<typeof feedbackKindSchema>;
export type FeedbackInput = z.infer<typeof feedbackInputSchema>;
