import { z } from "zod";
import { PHOTO_SLOTS, REJECTION_CODES, TOOTH_LEVELS } from "../analysis/photoAnalysis.ts";
import { labelledAnswerSchema } from "../questionnaires/schemas.ts";

/** In descending order of urgency. */
export const VISIT_TIMEFRAMES = ["today", "within_week", "within_month", "routine"] as const;

export const photoSlotSchema = z.enum(PHOTO_SLOTS).meta({ id: "PhotoSlot" });
const reportModeSchema = z.enum(["photo", "answersOnly"]).meta({ id: "ReportMode" });

const toothEntrySchema = z
  .object({
    fdi: z.int(),
    level: z.enum(TOOTH_LEVELS).meta({ id: "ToothLevel" }),
    isAssessed: z.boolean().describe("True when a photo showed the tooth."),
    note: z.string(),
  })
  .meta({ id: "ToothEntry" });

const rejectedPhotoSchema = z
  .object({ slot: photoSlotSchema, reason: z.enum(REJECTION_CODES).meta({ id: "RejectionCode" }) })
  .meta({ id: "RejectedPhoto" });

const reportFailureSchema = z
  .object({
    code: z.enum(["photos_unusable", "allowance_used", "generation_failed"]),
    slots: z.array(rejectedPhotoSchema).describe("The rejected photos that are not yet replaced."),
  })
  .meta({ id: "ReportFailure" });

const reportContentSchema = z.object({
  score: z.int().min(0).max(100),
  toothMap: z.array(toothEntrySchema),
  findings: z.array(z.string()),
  questionsToAsk: z.array(z.string()),
  isUrgent: z.boolean(),
  visitTimeframe: z.enum(VISIT_TIMEFRAMES).meta({ id: "VisitTimeframe" }),
});

const reportBaseSchema = z.object({
  id: z.uuid(),
  questionnaireId: z.uuid(),
  mode: reportModeSchema,
  createdAt: z.iso.datetime(),
});

export const readyReportSchema = z
  .object({
    ...reportBaseSchema.shape,
    ...reportContentSchema.shape,
    status: z.literal("ready"),
    answers: z.array(labelledAnswerSchema),
    periodMonth: z.string().describe("The UK month of readyAt, as YYYY-MM."),
    readyAt: z.iso.datetime(),
  })
  .meta({ id: "ReadyReport" });

const unfinishedReportSchema = z
  .object({
    ...reportBaseSchema.shape,
    status: z.enum(["draft", "processing", "failed"]),
    uploadedSlots: z.array(photoSlotSchema),
    failure: z.union([reportFailureSchema, z.null()]),
  })
  .meta({ id: "UnfinishedReport" });

export const reportSchema = z
  .union([readyReportSchema, unfinishedReportSchema])
  .meta({ id: "Report" });

export const reportInputSchema = z
  .object({
    questionnaireId: z.uuid(),
    mode: reportModeSchema,
    skipUnusablePhotos: z.boolean().optional(),
  })
  .meta({ id: "ReportInput" });

export type VisitTimeframe = (typeof VISIT_TIMEFRAMES)[number];
export type ReportMode = z.infer<typeof reportModeSchema>;
export type ToothEntry = z.infer<typeof toothEntrySchema>;
export type RejectedPhoto = z.infer<typeof rejectedPhotoSchema>;
export type ReportFailure = z.infer<typeof reportFailureSchema>;
export type ReportContent = z.infer<typeof reportContentSchema>;
export type ReportBase = z.infer<typeof reportBaseSchema>;
export type ReadyReport = z.infer<typeof readyReportSchema>;
export type Report = z.infer<typeof reportSchema>;
export type ReportStatus = Report["status"];
export type ReportInput = z.infer<typeof reportInputSchema>;
