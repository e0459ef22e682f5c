import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorMessage } from "@/api/errorMessages";
import type { BookingRequest } from "@/api/generated";
import { Button, Divider, FieldError, Text } from "@/components/ui";
import { useResendBooking } from "@/hooks/bookings/useResendBooking";
import { useIsOnline } from "@/hooks/network/useIsOnline";

export function ResendAction({ booking }: { booking: BookingRequest }): ReactElement {
  const { t } = useTranslation("bookings", { keyPrefix: "list" });
  const isOnline = useIsOnline();
  const { practiceName } = booking;
  const { queueBooking, isPending, error } = useResendBooking(booking);
  return (
    <View className="mt-3 gap-2">
      <Divider isDashed className="mb-1" />
      {error && isOnline ? (
        <FieldError message={getErrorMessage(error)} />
      ) : (
        <Text variant="secondary" color="muted">
          {t(isOnline ? "failedMessage" : "resendOffline")}
        </Text>
      )}
      <Button
        label={t("resend")}
        aria-label={t("resendLabel", { practiceName })}
        icon="refresh"
        variant="soft"
        size="compact"
        isBusy={isPending}
        isDisabled={!isOnline}
        onPress={() => queueBooking()}
      />
    </View>
  );
}
