import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui";
import { useStartPath } from "@/hooks/auth/useStartPath";

import { Screen } from "./Screen";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const startPath = useStartPath();
  return (
    <Screen>
      <EmptyState
        icon="searchOff"
        title={t("notFound.title")}
        description={t("notFound.message")}
        action={{ label: t("notFound.action"), onPress: () => router.dismissTo(startPath) }}
      />
    </Screen>
  );
}
