import type { Answer, MatchList, Priority } from "@/api/generated";
import { zPriority } from "@/api/generated/zod.gen";

/** Returns the answer to the `priority` question, or "distance" without one. */
export function getAnsweredPriority(answers: Answer[]): Priority {
  const answer = answers.find(({ questionId }) => questionId === "priority");
  return zPriority.catch("distance").parse(answer?.value[0]);
}

/** Returns false when no match has the field that the priority orders by. */
export function hasPriorityData({ priority, treatment, matches }: MatchList): boolean {
  const practices = matches.map(({ practice }) => practice);
  switch (priority) {
    case "nhs":
      return practices.some(({ nhsAccepting }) => nhsAccepting !== null);
    case "rating":
      return practices.some(({ googleRating }) => googleRating !== null);
    case "treatment":
      return practices.some(({ treatments }) => treatment && treatments.includes(treatment));
    case "distance":
      return true;
  }
}
