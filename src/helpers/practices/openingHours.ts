import type { Dayjs } from "dayjs";

import type { OpeningInterval } from "@/api/generated";
import { formatTime } from "@/helpers/dates/formatDate";
import { i18n } from "@/i18n/i18n";

const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export interface DayHours {
  dayName: string;
  isToday: boolean;
  intervals: OpeningInterval[];
}

export interface OpeningStatus {
  isOpen: boolean;
  label: string;
}

function listIntervals(hours: OpeningInterval[], day: number): OpeningInterval[] {
  return hours
    .filter((interval) => interval.day === day)
    .sort((first, second) => first.open.localeCompare(second.open));
}

export function groupHoursByDay(hours: OpeningInterval[], now: Dayjs): DayHours[] {
  return DAYS_FROM_MONDAY.map((day) => ({
    dayName: now.day(day).format("dddd"),
    isToday: day === now.day(),
    intervals: listIntervals(hours, day),
  }));
}

/** Describes the current or next opening interval. Returns null when `hours` is empty. */
export function getOpeningStatus(hours: OpeningInterval[], now: Dayjs): OpeningStatus | null {
  const t = i18n.getFixedT(null, "practices", "hours");
  const time = formatTime(now);
  const interval = listIntervals(hours, now.day()).find(({ close }) => time < close);
  if (interval) {
    return interval.open <= time
      ? { isOpen: true, label: t("openUntil", { time: interval.close }) }
      : { isOpen: false, label: t("closedUntilTime", { time: interval.open }) };
  }

  for (let dayOffset = 1; dayOffset <= DAYS_FROM_MONDAY.length; dayOffset++) {
    const date = now.add(dayOffset, "day");
    if (hours.some(({ day }) => day === date.day())) {
      return { isOpen: false, label: t("closedUntilDay", { day: date.format("dddd") }) };
    }
  }
  return null;
}
