import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { BookingPreviewInput } from "@/api/generated";
import { QueryState } from "@/components/app";
import { Card, Skeleton, Text } from "@/components/ui";
import { useBookingPreview } from "@/hooks/bookings/useBookingPreview";

function EmailHeader({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Text variant="secondary" color="muted">
      {`${label}: `}
      <Text variant="secondary" className="font-medium">
        {value}
      </Text>
    </Text>
  );
}

interface EmailPreviewProps {
  practiceName: string;
  bookingInput: BookingPreviewInput;
}

/** The exact email that the server would send for `bookingInput`. */
export function EmailPreview({ practiceName, bookingInput }: EmailPreviewProps): ReactElement {
  const { t } = useTranslation("bookings", { keyPrefix: "preview" });
  return (
    <QueryState
      query={useBookingPreview(bookingInput)}
      skeleton={<Skeleton className="h-96" />}
      offlineMessage={t("offlineMessage")}
    >
      {({ replyTo, subject, text }) => (
        <Card className="overflow-hidden p-0">
          <View className="gap-1 bg-sunken px-4 py-3">
            <EmailHeader label={t("to")} value={practiceName} />
            <EmailHeader label={t("replyTo")} value={replyTo} />
            <EmailHeader label={t("subject")} value={subject} />
          </View>
          <Text variant="secondary" className="p-4">
            {text}
          </Text>
        </Card>
      )}
    </QueryState>
  );
}
