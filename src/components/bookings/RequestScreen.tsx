import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryState, Screen, ScreenHeader } from "@/components/app";
import { usePractice } from "@/hooks/practices/usePractice";

import { RequestForm } from "./RequestForm";

export function RequestScreen(): ReactElement {
  const { t } = useTranslation("bookings", { keyPrefix: "form" });
  const { id, reportId } = useLocalSearchParams<{ id: string; reportId?: string }>();
  const query = usePractice(id);
  const header = <ScreenHeader title={t("header")} />;

  if (query.data) return <RequestForm header={header} practice={query.data} reportId={reportId} />;
  return (
    <Screen header={header}>
      <QueryState query={query} offlineMessage={t("submitOffline")} />
    </Screen>
  );
}
