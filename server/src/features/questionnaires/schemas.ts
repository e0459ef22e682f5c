import { z } from "zod";

export const questionOptionSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    description: z.string().optional(),
    isExclusive: z.boolean().describe("Cannot be combined with another option."),
    isUrgent: z.boolean().describe("Shows the Urgent help banner."),
  })
  .meta({ id: "QuestionOption" });

export const questionSchema = z
  .object({
    id: z.string(),
    kind: z.enum(["single", "multiple"]),
    title: z.string(),
    hint: z.string().optional(),
    options: z.array(questionOptionSchema),
  })
  .meta({ id: "Question" });

export const answerSchema = z
  .object({ questionId: z.string().max(50), value: z.array(z.string().max(50)).max(20) })
  .meta({ id: "Answer" });

export const labelledAnswerSchema = z
  .object({ ...answerSchema.shape, title: z.string(), labels: z.array(z.string()) })
  .meta({ id: "LabelledAnswer" });

export const questionnaireInputSchema = z
  .object({ answers: z.array(answerSchema).max(20) })
  .meta({ id: "QuestionnaireInput" });

export type Question = z.infer<typeof questionSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type LabelledAnswer = z.infer<typeof labelledAnswerSchema>;
