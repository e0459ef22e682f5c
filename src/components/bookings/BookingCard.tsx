import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { BookingRequest, BookingStatus } from "@/api/generated";
import { Card, IconLabel, type IconName, Pill, RailedRow, Surface, Text } from "@/components/ui";
import { formatRelativeDateTime } from "@/helpers/dates/formatDate";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";
import type { Tone } from "@/tokens/tones";

import { ResendAction } from "./ResendAction";

const STATUS_STYLES: Record<BookingStatus, { tone: Tone; icon: IconName }> = {
  queued: { tone: "watch", icon: "clock" },
  sent: { tone: "brand", icon: "check" },
  failed: { tone: "concern", icon: "alert" },
};

interface BookingCardProps {
  booking: BookingRequest;
  /** The device's date, as YYYY-MM-DD. */
  today: string;
}

/** Memoized, so that a poll or a scroll renders only the rows that changed. */
export const BookingCard = memo(function BookingCard({
  booking,
  today,
}: BookingCardProps): ReactElement {
  const { t } = useTranslation("bookings", { keyPrefix: "list" });
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { practiceId, practiceName, status, note, includeSummary, sentAt, createdAt } = booking;
  const { tone, icon } = STATUS_STYLES[status];
  return (
    <Card className="mb-3">
      <RailedRow tone={tone}>
        <Surface
          accessibilityHint={t("opensPractice")}
          onPress={() =>
            router.navigate({ pathname: "/practices/[id]", params: { id: practiceId } })
          }
          className="gap-2"
        >
          <View className={isLargeText ? "gap-2" : "flex-row justify-between gap-2"}>
            <View className="shrink">
              <Text variant="label">{practiceName}</Text>
              <Text variant="secondary" color="muted">
                {formatRelativeDateTime(sentAt ?? createdAt, today)}
              </Text>
            </View>
            <Pill tone={tone} icon={icon} label={t(`status.${status}`)} />
          </View>
          {note !== "" && <Text variant="secondary">{t("note", { note })}</Text>}
          {includeSummary && <IconLabel icon="report" label={t("summaryAttached")} />}
        </Surface>
        {status === "failed" && <ResendAction booking={booking} />}
      </RailedRow>
    </Card>
  );
});
