import type {
  GenerationResult,
  ReportGenerator,
} from "../../src/features/reports/generator/reportGenerator.ts";
import { FDI_NUMBERS } from "../../src/features/reports/generator/teeth.ts";
import type { ReportContent, ToothEntry } from "../../src/features/reports/schemas.ts";

const MARKED_TEETH: Record<number, Partial<ToothEntry>> = {
  16: { level: "watch", note: "A small dark mark. It could be a stain or an old filling." },
  36: { level: "concern", note: "A dark patch. A dentist can tell you what it is." },
};

export const FAKE_REPORT_CONTENT: ReportContent = {
  score: 78,
  toothMap: FDI_NUMBERS.map((fdi) => ({
    fdi,
    level: "none",
    isAssessed: fdi % 10 !== 8,
    note: fdi % 10 === 8 ? "Your photos didn't show this tooth." : "Nothing spotted on this tooth.",
    ...MARKED_TEETH[fdi],
  })),
  findings: [
    "Your photos show a mark worth showing a dentist on your lower left first molar.",
    "You said your gums sometimes bleed. Cleaning between your teeth every day can help.",
  ],
  questionsToAsk: [
    "Could you take a close look at my lower left first molar?",
    "Would a scale and polish help my gums?",
  ],
  isUrgent: false,
  visitTimeframe: "within_month",
};

export class FakeReportGenerator implements ReportGenerator {
  async generateReport(): Promise<GenerationResult> {
    return { status: "ready", content: FAKE_REPORT_CONTENT };
  }
}
