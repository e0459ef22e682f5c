import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenTitle } from "@/components/app";
import { ConfirmationSheet, IconDisc, Row, RowGroup } from "@/components/ui";
import { useSignOut } from "@/hooks/auth/useSignOut";
import { useAppearanceStore } from "@/stores/appearanceStore";

import { AppearanceSheet } from "./AppearanceSheet";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { ProfileCard } from "./ProfileCard";

const SUPPORT_LINKS = [
  { path: "/urgent-help", titleKey: "urgentHelp", icon: "emergency", tone: "concern" },
  { path: "/feedback", titleKey: "feedback.title", icon: "feedback", tone: "brand" },
  { path: "/contact", titleKey: "contact.title", icon: "mail", tone: "brand" },
  { path: "/about", titleKey: "about", icon: "info", tone: "brand" },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation("more");
  const router = useRouter();
  const signOut = useSignOut();
  const appearance = useAppearanceStore((state) => state.appearance);
  const [openSheet, setOpenSheet] = useState<"appearance" | "signOut" | "deleteAccount" | null>(
    null,
  );

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Screen edges={["top"]}>
      <ScreenTitle title={t("title")} />
      <ProfileCard onPress={() => router.navigate("/profile")} />

      <RowGroup title={t("sections.preferences")}>
        <Row
          leading={<IconDisc icon="appearance" tone="info" size="small" />}
          title={t("appearance.title")}
          value={t(`appearance.options.${appearance}`)}
          onPress={() => setOpenSheet("appearance")}
        />
      </RowGroup>

      <RowGroup title={t("sections.support")}>
        {SUPPORT_LINKS.map(({ path, titleKey, icon, tone }) => (
          <Row
            key={path}
            leading={<IconDisc icon={icon} tone={tone} size="small" />}
            title={t(titleKey)}
            onPress={() => router.navigate(path)}
          />
        ))}
      </RowGroup>

      <RowGroup title={t("sections.account")}>
        <Row
          leading={<IconDisc icon="signOut" tone="neutral" size="small" />}
          title={t("signOut.action")}
          trailing={null}
          onPress={() => setOpenSheet("signOut")}
        />
        <Row
          leading={<IconDisc icon="delete" tone="concern" size="small" />}
          title={t("deleteAccount.action")}
          color="concern"
          trailing={null}
          onPress={() => setOpenSheet("deleteAccount")}
        />
      </RowGroup>

      <AppearanceSheet isOpen={openSheet === "appearance"} onClose={closeSheet} />
      <ConfirmationSheet
        isOpen={openSheet === "signOut"}
        onClose={closeSheet}
        onConfirm={signOut}
        icon="signOut"
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.action")}
      />
      <DeleteAccountSheet isOpen={openSheet === "deleteAccount"} onClose={closeSheet} />
    </Screen>
  );
}
