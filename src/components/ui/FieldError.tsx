import type { ReactElement } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { Icon } from "./Icon";
import { Text } from "./Text";

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert" size={16} color="concern" />
      </View>
      <Text role="alert" variant="secondary" color="concern" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
