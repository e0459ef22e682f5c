import type { ReactElement } from "react";
import { View } from "react-native";

import { RowGroup, Skeleton } from "@/components/ui";

export function SearchSkeleton(): ReactElement {
  return (
    <RowGroup>
      {[0, 1, 2].map((index) => (
        <View key={index} className="flex-row items-center gap-3 py-3.5">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-3/4" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
