import * as z from "zod/mini";

import { zBookingInput } from "@/api/generated/zod.gen";

const { note, includeSummary, hasConsent } = zBookingInput.shape;

export const NOTE_MAX_LENGTH = z.toJSONSchema(note).maxLength ?? Infinity;

export const requestFormSchema = z.object({
  note,
  includeSummary,
  // The checkbox holds any boolean; the API accepts only true.
  hasConsent: z.pipe(z.boolean(), hasConsent),
});

export type RequestFormInput = z.input<typeof requestFormSchema>;
export type RequestFormOutput = z.output<typeof requestFormSchema>;
