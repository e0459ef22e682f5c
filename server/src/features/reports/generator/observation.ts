import type { VisitTimeframe } from "../schemas.ts";

/** The result of one rule: its effect on the score and timeframe, and its words in the report. */
export interface Observation {
  /** Points subtracted from 100. */
  deduction: number;
  visitTimeframe: VisitTimeframe;
  /** Names its source: "You said ..." for answers, "Your photos ..." for photos. */
  finding?: string;
  question?: string;
}
