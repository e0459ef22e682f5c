import dayjs from "dayjs";
import type { Database } from "../src/db/database.ts";
import { addDuration, DAY_MS } from "../src/time/durations.ts";
import { insertReadyReport } from "./insertReadyReport.ts";

/** Gives a user three reports from earlier months and three booking requests, one failed. */
export async function seedHistory(db: Database, userId: string, now: Date): Promise<void> {
  const getPastDate = (monthCount: number): Date =>
    dayjs(now).subtract(monthCount, "month").date(6).toDate();

  await insertReadyReport(db, userId, {
    readyAt: getPastDate(5),
    optionKeys: [
      "bleedingGums.often",
      "brushing.onceDaily",
      "lastVisit.overTwoYears",
      "sugar.frequently",
      "sensitivity.brief",
    ],
    markedTeeth: [{ fdi: 36, level: "watch" }],
  });
  await insertReadyReport(db, userId, {
    readyAt: getPastDate(3),
    optionKeys: [
      "bleedingGums.often",
      "lastVisit.overTwoYears",
      "sugar.frequently",
      "sensitivity.brief",
    ],
    markedTeeth: [
      { fdi: 16, level: "watch" },
      { fdi: 36, level: "watch" },
    ],
  });
  await insertReadyReport(db, userId, {
    readyAt: getPastDate(1),
    optionKeys: ["bleedingGums.sometimes", "lastVisit.overTwoYears"],
    markedTeeth: [
      { fdi: 16, level: "watch" },
      { fdi: 36, level: "concern" },
    ],
  });
  await seedBookings(db, userId, now);
}

async function seedBookings(db: Database, userId: string, now: Date): Promise<void> {
  const practices = await db
    .selectFrom("practices")
    .select("id")
    .where("town", "=", "Leeds")
    .where("bookingEmail", "is not", null)
    .orderBy("id")
    .limit(3)
    .execute();

  for (const [index, practice] of practices.entries()) {
    const queuedAt = dayjs(now)
      .subtract(2 + 9 * index, "day")
      .toDate();
    const isFailed = index === 1;
    await db
      .insertInto("bookingRequests")
      .values({
        userId,
        practiceId: practice.id,
        note: "Mornings are best, any day but Tuesday.",
        includeSummary: false,
        status: isFailed ? "failed" : "sent",
        createdAt: queuedAt,
        queuedAt,
        nextRequestAt: addDuration(queuedAt, DAY_MS),
        sentAt: isFailed ? null : queuedAt,
      })
      .execute();
  }
}
