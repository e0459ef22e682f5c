import type { ReactElement } from "react";
import { View } from "react-native";

import type { ToothEntry } from "@/api/generated";
import { Text } from "@/components/ui";
import { formatStatusCount } from "@/helpers/teeth/toothLabels";
import { countToothStatuses } from "@/helpers/teeth/toothStatus";

import { ToothIcon } from "./ToothIcon";

export function ToothMapLegend({ toothMap }: { toothMap: ToothEntry[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {countToothStatuses(toothMap).map((statusCount) => (
        <View
          key={statusCount.status}
          className="min-w-[50%] max-w-full flex-row items-center gap-2 pr-2"
        >
          <ToothIcon status={statusCount.status} size={26} />
          <Text variant="caption" className="shrink font-medium">
            {formatStatusCount(statusCount)}
          </Text>
        </View>
      ))}
    </View>
  );
}
