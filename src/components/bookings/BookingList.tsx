import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import type { BookingRequest } from "@/api/generated";
import { ScreenTitle } from "@/components/app";
import { Notice } from "@/components/ui";
import { useCurrentTime } from "@/hooks/ui/useCurrentTime";
import { useRefreshControl } from "@/hooks/ui/useRefreshControl";

import { BookingCard } from "./BookingCard";

interface BookingListProps {
  bookings: BookingRequest[];
  onRefresh: () => Promise<unknown>;
}

export function BookingList({ bookings, onRefresh }: BookingListProps): ReactElement {
  const { t } = useTranslation("bookings", { keyPrefix: "list" });
  const refreshControl = useRefreshControl(onRefresh);
  const today = useCurrentTime().format("YYYY-MM-DD");
  return (
    <FlatList
      data={bookings}
      renderItem={({ item }) => <BookingCard booking={item} today={today} />}
      windowSize={7}
      refreshControl={refreshControl}
      contentContainerClassName="px-4 pb-1 pt-2"
      ListHeaderComponent={
        <View className="mb-3 gap-3">
          <ScreenTitle title={t("title")} />
          <Notice
            tone="neutral"
            icon="mail"
            title={t("reminderTitle")}
            message={t("reminderMessage")}
          />
        </View>
      }
    />
  );
}
