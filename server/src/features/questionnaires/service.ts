import type { Dependencies } from "../../dependencies.ts";
import { assertHealthDataConsent, isMinorUser } from "../account/profile.ts";
import { runWithUserLock } from "../account/userLock.ts";
import { labelAnswers } from "./labelAnswers.ts";
import { listQuestions } from "./questions.ts";
import type { Answer } from "./schemas.ts";

export function createQuestionnaire(
  { db, clock }: Dependencies,
  userId: string,
  answers: Answer[],
): Promise<{ id: string }> {
  const now = clock.now();
  return runWithUserLock(db, userId, (transaction, user) => {
    assertHealthDataConsent(user);
    const labelledAnswers = labelAnswers(listQuestions(isMinorUser(user, now)), answers);
    return transaction
      .insertInto("questionnaires")
      .values({ userId, answers: JSON.stringify(labelledAnswers), createdAt: now })
      .returning("id")
      .executeTakeFirstOrThrow();
  });
}
