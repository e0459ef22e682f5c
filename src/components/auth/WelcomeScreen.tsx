import { LinearGradient } from "expo-linear-gradient";
import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, Notice } from "@/components/ui";
import { useSignIn } from "@/hooks/auth/useSignIn";
import { useIsOnline } from "@/hooks/network/useIsOnline";
import { useColors } from "@/hooks/ui/useColors";

import { ProviderButton } from "./ProviderButton";
import { SignInNotice } from "./SignInNotice";
import { WelcomeHero } from "./WelcomeHero";

const PROVIDERS = ["apple", "google"] as const;
const ESTIMATED_PANEL_HEIGHT = 300;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const router = useRouter();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const isOnline = useIsOnline();
  const signIn = useSignIn();

  return (
    <LinearGradient
      colors={[colors.brandTint, colors.page]}
      locations={[0, 0.65]}
      style={{ flex: 1, paddingTop: insets.top }}
    >
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <WelcomeHero availableHeight={windowHeight - insets.top - panelHeight} />
        <View
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          className="gap-3 rounded-t-3xl bg-card px-4 pt-5"
          style={{ paddingBottom: insets.bottom + 4, boxShadow: "0 -4px 24px rgba(0, 0, 0, 0.06)" }}
        >
          <Notice tone="neutral" message={t("disclaimer")} className="bg-card p-0" />
          <SignInNotice error={signIn.error} />
          {PROVIDERS.map((provider) => (
            <ProviderButton
              key={provider}
              provider={provider}
              isBusy={signIn.isPending && signIn.variables === provider}
              isDisabled={signIn.isPending || !isOnline}
              onPress={() => signIn.mutate(provider)}
            />
          ))}
          <Button
            label={t("urgentHelp")}
            icon="emergency"
            variant="ghost"
            tone="concern"
            size="compact"
            className="-mt-1"
            onPress={() => router.navigate("/urgent-help")}
          />
        </View>
      </ScrollView>
    </LinearGradient>
  );
}
