import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, SelectionMark, Sheet, Surface, Text } from "@/components/ui";
import { ThemeScope } from "@/providers/ThemeScope";
import {
  type Appearance,
  APPEARANCES,
  setAppearance,
  useAppearanceStore,
} from "@/stores/appearanceStore";
import type { ColorScheme } from "@/tokens/colors";

function HomeThumbnail({ scheme }: { scheme: ColorScheme }): ReactElement {
  return (
    <ThemeScope scheme={scheme}>
      <View className="flex-1 gap-1.5 bg-page p-2.5">
        <View className="h-1.5 w-1/3 rounded-full bg-foreground" />
        <View className="flex-[2] rounded-md bg-hero-start" />
        <View className="flex-1 rounded-md border border-divider bg-card" />
        <View className="flex-1 flex-row gap-1.5">
          <View className="flex-1 rounded-md bg-brand-tint" />
          <View className="flex-1 rounded-md bg-info-tint" />
        </View>
      </View>
    </ThemeScope>
  );
}

function AppearanceOption({ appearance }: { appearance: Appearance }): ReactElement {
  const { t } = useTranslation("more");
  const isSelected = useAppearanceStore((state) => state.appearance === appearance);
  return (
    <Surface
      role="radio"
      aria-checked={isSelected}
      onPress={() => setAppearance(appearance)}
      className="flex-1 items-center gap-2"
    >
      <View
        className={`h-32 w-full overflow-hidden rounded-2xl border-2 ${isSelected ? "border-brand" : "border-divider"}`}
      >
        <HomeThumbnail scheme={appearance === "dark" ? "dark" : "light"} />
        {appearance === "system" && (
          <View className="absolute inset-y-0 right-0 w-1/2 overflow-hidden">
            <View className="absolute inset-y-0 right-0 w-[200%]">
              <HomeThumbnail scheme="dark" />
            </View>
          </View>
        )}
      </View>
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {t(`appearance.options.${appearance}`)}
      </Text>
      <SelectionMark kind="radio" isSelected={isSelected} />
    </Surface>
  );
}

interface AppearanceSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AppearanceSheet({ isOpen, onClose }: AppearanceSheetProps): ReactElement {
  const { t } = useTranslation(["more", "common"]);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("appearance.title")}>
      <Text variant="secondary" color="muted" className="-mt-2">
        {t("appearance.description")}
      </Text>
      <View role="radiogroup" className="flex-row gap-3 py-2">
        {APPEARANCES.map((appearance) => (
          <AppearanceOption key={appearance} appearance={appearance} />
        ))}
      </View>
      <Button label={t("common:actions.done")} onPress={onClose} />
    </Sheet>
  );
}
