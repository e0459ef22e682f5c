import dayjs, { type ConfigType } from "dayjs";

import { i18n } from "@/i18n/i18n";

// Timestamps are shown in the device's time zone. dayjs reads YYYY-MM-DD as a local date.

/** "6 December 2026" */
export function formatLongDate(date: ConfigType): string {
  return dayjs(date).format("D MMMM YYYY");
}

/** "6 Dec 2026" */
export function formatShortDate(date: ConfigType): string {
  return dayjs(date).format("D MMM YYYY");
}

/** "6 December" */
export function formatDayAndMonth(date: ConfigType): string {
  return dayjs(date).format("D MMMM");
}

/** "Sunday 6 December" */
export function formatWeekdayAndDate(date: ConfigType): string {
  return dayjs(date).format("dddd D MMMM");
}

/** "09:41" */
export function formatTime(date: ConfigType): string {
  return dayjs(date).format("HH:mm");
}

/** "6 Dec 2026 at 09:41" */
export function formatDateTime(date: ConfigType): string {
  return i18n.t("dates.dateAt", { date: formatShortDate(date), time: formatTime(date) });
}

/** "Today at 09:41", "Yesterday at 09:41" or "6 Dec 2026 at 09:41" */
export function formatRelativeDateTime(date: ConfigType, now: ConfigType = dayjs()): string {
  const time = formatTime(date);
  if (dayjs(now).isSame(date, "day")) return i18n.t("dates.todayAt", { time });
  if (dayjs(now).subtract(1, "day").isSame(date, "day"))
    return i18n.t("dates.yesterdayAt", { time });
  return formatDateTime(date);
}
