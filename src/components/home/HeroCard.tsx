import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ArchIllustration } from "@/components/teeth/ArchIllustration";
import { Text } from "@/components/ui";
import { useColors } from "@/hooks/ui/useColors";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";

interface HeroCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function HeroCard({ title, description, children }: HeroCardProps): ReactElement {
  const { heroStart, heroEnd } = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View className="gap-4 overflow-hidden rounded-2xl bg-hero-start p-5">
      <LinearGradient
        colors={[heroStart, heroEnd]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-1.5">
          <Text
            role="heading"
            variant="heading"
            color="onHero"
            className={isLargeText ? "font-bold" : "max-w-[164px] font-bold"}
          >
            {title}
          </Text>
          <Text variant="secondary" color="onHero">
            {description}
          </Text>
        </View>
        {!isLargeText && <ArchIllustration variant="hero" width="38%" />}
      </View>
      {children}
    </View>
  );
}
