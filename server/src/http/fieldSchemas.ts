import { z } from "zod";

/* eslint-disable no-control-regex -- these patterns exist to reject control characters */
const SINGLE_LINE_PATTERN = /^[^\x00-\x1f\x7f-\x9f]*$/;
const MULTILINE_PATTERN = /^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]*$/;
/* eslint-enable no-control-regex */
/** Kept out of openapi.json, because the app's client generator unescapes these characters. */
const UNICODE_LINE_BREAK_PATTERN = /[\u2028\u2029]/;

export const singleLineTextSchema = z
  .string()
  .trim()
  .regex(SINGLE_LINE_PATTERN, "must not contain line breaks or control characters")
  .refine((text) => !UNICODE_LINE_BREAK_PATTERN.test(text), "must not contain line breaks");

export const multilineTextSchema = z
  .string()
  .trim()
  .regex(MULTILINE_PATTERN, "must not contain control characters");

export const searchTextSchema = singleLineTextSchema.max(100);

export const uuidParamsSchema = z.object({ id: z.uuid() });
