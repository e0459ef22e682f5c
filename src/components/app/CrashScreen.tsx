import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "@/components/ui";

import { Screen } from "./Screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState title={t("crash.title")} message={t("crash.message")} onRetry={retry} />
    </Screen>
  );
}
