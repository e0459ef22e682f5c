import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryState, Screen, ScreenTitle } from "@/components/app";
import { EmptyState } from "@/components/ui";
import { useBookings } from "@/hooks/bookings/useBookings";

import { BookingList } from "./BookingList";

export function BookingsScreen(): ReactElement {
  const { t } = useTranslation("bookings", { keyPrefix: "list" });
  const router = useRouter();
  const query = useBookings();

  if (query.data?.length) {
    return (
      <Screen edges={["top"]} isScrollable={false} contentClassName="p-0">
        <BookingList bookings={query.data} onRefresh={query.refetch} />
      </Screen>
    );
  }
  return (
    <Screen edges={["top"]} onRefresh={query.refetch}>
      <ScreenTitle title={t("title")} />
      <QueryState query={query} offlineMessage={t("offlineMessage")}>
        {() => (
          <EmptyState
            icon="calendar"
            title={t("emptyTitle")}
            description={t("emptyMessage")}
            action={{ label: t("emptyAction"), onPress: () => router.navigate("/clinics") }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
