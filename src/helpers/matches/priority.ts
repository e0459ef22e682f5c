import { type Answer, type MatchList, Priority } from "@/api/generated";

/** Returns the answer to the `priority` question, or "distance" without one. */
export function getAnsweredPriority(answers: Answer[]): Priority {
  const answer = answers.find(({ questionId }) => questionId === "priority");
  return Object.values(Priority).find((priority) => priority === answer?.value[0]) ?? "distance";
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
