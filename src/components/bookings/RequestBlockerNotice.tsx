import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Practice } from "@/api/generated";
import { Notice } from "@/components/ui";
import type { RequestBlocker } from "@/helpers/bookings/requestBlocker";
import { formatDateTime } from "@/helpers/dates/formatDate";

interface RequestBlockerNoticeProps {
  practice: Practice;
  blocker: RequestBlocker;
  isAlert?: boolean;
}

export function RequestBlockerNotice({
  practice,
  blocker,
  isAlert,
}: RequestBlockerNoticeProps): ReactElement {
  const { t } = useTranslation("bookings", { keyPrefix: "blocker" });
  if (blocker.code === "not_listed") {
    return (
      <Notice
        isAlert={isAlert}
        tone="watch"
        title={t("notListedTitle")}
        message={t("notListedMessage")}
      />
    );
  }
  if (blocker.code === "duplicate_booking") {
    const message = t("duplicateMessage", { dateTime: formatDateTime(blocker.nextRequestAt) });
    return <Notice isAlert={isAlert} icon="clock" title={t("duplicateTitle")} message={message} />;
  }
  const message = t(practice.websiteUrl ? "noEmailWithWebsite" : "noEmailWithoutWebsite");
  return <Notice isAlert={isAlert} icon="mailOff" title={t("noEmailTitle")} message={message} />;
}
