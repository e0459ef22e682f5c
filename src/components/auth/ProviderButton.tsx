import { type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable } from "react-native";
import { twMerge } from "tailwind-merge";

import type { AuthProvider } from "@/api/generated";
import { Text } from "@/components/ui";
import { ColorSchemeContext } from "@/providers/ThemeScope";

import { ProviderMark } from "./ProviderMark";

// The providers' branding guidelines fix these colours.
const BUTTON_COLORS = {
  apple: {
    light: { backgroundColor: "#000000", borderColor: "#000000", color: "#ffffff" },
    dark: { backgroundColor: "#ffffff", borderColor: "#ffffff", color: "#000000" },
  },
  google: {
    light: { backgroundColor: "#ffffff", borderColor: "#747775", color: "#1f1f1f" },
    dark: { backgroundColor: "#131314", borderColor: "#8e918f", color: "#e3e3e3" },
  },
};

interface ProviderButtonProps {
  provider: AuthProvider;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isBusy,
  isDisabled,
  onPress,
}: ProviderButtonProps): ReactElement {
  const { t } = useTranslation("auth");
  const { color, ...surfaceStyle } = BUTTON_COLORS[provider][use(ColorSchemeContext)];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      className={twMerge(
        "min-h-[52px] flex-row items-center justify-center gap-2.5 rounded-xl border px-4 py-2 active:opacity-70",
        isDisabled && !isBusy && "opacity-40",
      )}
      style={surfaceStyle}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <ProviderMark provider={provider} size={20} monochromeColor={color} />
      )}
      <Text variant="label" className="shrink text-center" style={{ color }}>
        {isBusy ? t("signingIn") : t(`continueWith.${provider}`)}
      </Text>
    </Pressable>
  );
}
