import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, Text } from "@/components/ui";

const TABS = [
  { routeName: "index", labelKey: "tabs.home", icon: "home" },
  { routeName: "reports", labelKey: "tabs.reports", icon: "report" },
  { routeName: "clinics", labelKey: "tabs.clinics", icon: "search" },
  { routeName: "bookings", labelKey: "tabs.bookings", icon: "calendar" },
  { routeName: "more", labelKey: "tabs.more", icon: "more" },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "brand" : "muted";
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => navigation.navigate(routeName)}
            className="flex-1 items-center gap-0.5 pb-1 pt-2 active:opacity-70"
          >
            <View
              className={`h-8 w-14 items-center justify-center rounded-2xl ${isSelected ? "bg-brand-tint" : "bg-card"}`}
            >
              <Icon name={icon} size={24} color={color} />
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              className={isSelected ? "font-semibold" : "font-medium"}
            >
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
