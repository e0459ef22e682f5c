import Constants from "expo-constants";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen, ScreenHeader } from "@/components/app";
import { Logo } from "@/components/app/Logo";
import { IconDisc, Pill, Row, RowGroup, SectionHeading, Text } from "@/components/ui";

const SECTIONS = [
  {
    titleKey: "limits.title",
    tone: "info",
    statements: [
      { key: "limits.guidance", icon: "info" },
      { key: "limits.visibility", icon: "eyeOff" },
      { key: "limits.dentist", icon: "tooth" },
    ],
  },
  {
    titleKey: "privacy.title",
    tone: "brand",
    statements: [
      { key: "privacy.photos", icon: "lock" },
      { key: "privacy.clinics", icon: "send" },
      { key: "privacy.deletion", icon: "shieldCheck" },
    ],
  },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(["about", "common"]);
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader title={t("title")} />}>
      <View className="items-center gap-2 px-4">
        <Logo size={72} />
        <Text variant="title">{t("common:appName")}</Text>
        <Text color="muted" className="text-center">
          {t("summary")}
        </Text>
        <Pill
          label={t("version", { version: Constants.expoConfig?.version ?? "" })}
          className="self-center"
        />
      </View>

      {SECTIONS.map(({ titleKey, tone, statements }) => (
        <View key={titleKey} className="gap-3">
          <SectionHeading title={t(titleKey)} />
          <RowGroup>
            {statements.map(({ key, icon }) => (
              <Row
                key={key}
                leading={<IconDisc icon={icon} tone={tone} />}
                title={t(`${key}.title`)}
                description={t(`${key}.description`)}
              />
            ))}
          </RowGroup>
        </View>
      ))}

      <RowGroup className="mt-3">
        <Row icon="globe" title={t("creditsTitle")} onPress={() => router.navigate("/credits")} />
        <Row icon="mail" title={t("contact")} onPress={() => router.navigate("/contact")} />
      </RowGroup>
    </Screen>
  );
}
