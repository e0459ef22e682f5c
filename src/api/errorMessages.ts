import { formatDayAndMonth, formatDateTime } from "@/helpers/dates/formatDate";
import { i18n } from "@/i18n/i18n";

import { ApiError } from "./apiError";

/** Returns the user-facing sentence for any error. The server's `detail` is never shown. */
export function getErrorMessage(error: unknown): string {
  const t = i18n.getFixedT(null, "errors");
  const fallbackMessage = t("codes.unexpected_response");
  if (!(error instanceof ApiError)) return fallbackMessage;

  const { resetDate, nextRequestAt } = error.problem ?? {};
  if (resetDate) return t("allowanceUsedUntil", { date: formatDayAndMonth(resetDate) });
  if (nextRequestAt) return t("duplicateBookingUntil", { dateTime: formatDateTime(nextRequestAt) });
  // A newer server may send a code that this release does not know.
  return t(`codes.${error.code}`, { defaultValue: fallbackMessage });
}
