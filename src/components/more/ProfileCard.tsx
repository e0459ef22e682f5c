import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/profile/Avatar";
import { Card, Icon, IconDisc, Text } from "@/components/ui";
import { useAccount } from "@/hooks/account/useAccount";

export function ProfileCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation("more");
  const { displayName, email } = useAccount().data ?? {};
  return (
    <Card
      aria-label={[t("profile"), displayName, email].filter(Boolean).join(", ")}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      {displayName ? <Avatar displayName={displayName} /> : <IconDisc icon="person" size="large" />}
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {displayName ?? t("profile")}
        </Text>
        {email ? (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {email}
          </Text>
        ) : null}
      </View>
      <Icon name="chevronRight" size={18} color="muted" />
    </Card>
  );
}
