import type { Dayjs } from "dayjs";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OpeningInterval } from "@/api/generated";
import { Card, Divider, Text } from "@/components/ui";
import { type DayHours, groupHoursByDay } from "@/helpers/practices/openingHours";

function DayRow({ dayName, isToday, intervals }: DayHours): ReactElement {
  const { t } = useTranslation("practices", { keyPrefix: "hours" });
  const isClosed = intervals.length === 0;
  const weightClassName = isToday ? "font-semibold" : "font-normal";
  const hoursColor = isClosed ? "muted" : "foreground";
  return (
    <View
      accessible
      role="listitem"
      className={`flex-row flex-wrap justify-between gap-x-2 rounded-lg p-2.5 ${isToday ? "bg-brand-tint" : "bg-card"}`}
    >
      <Text color={isToday ? "brand" : "muted"} className={weightClassName}>
        {isToday ? t("today", { day: dayName }) : dayName}
      </Text>
      <Text
        color={isToday ? "brand" : hoursColor}
        className={`grow text-right ${weightClassName}`}
        style={{ fontVariant: ["tabular-nums"] }}
      >
        {isClosed
          ? t("closed")
          : intervals.map(({ open, close }) => t("interval", { open, close })).join("\n")}
      </Text>
    </View>
  );
}

interface OpeningHoursCardProps {
  hours: OpeningInterval[];
  now: Dayjs;
}

export function OpeningHoursCard({ hours, now }: OpeningHoursCardProps): ReactElement {
  const days = groupHoursByDay(hours, now);
  return (
    <Card role="list" className="p-1.5">
      {days.map((day, index) => (
        <Fragment key={day.dayName}>
          <DayRow {...day} />
          {!day.isToday && days[index + 1]?.isToday === false && (
            <Divider isDashed className="mx-2.5" />
          )}
        </Fragment>
      ))}
    </Card>
  );
}
