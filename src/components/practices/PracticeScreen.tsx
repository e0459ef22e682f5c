import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/apiError";
import { QueryState, Screen, ScreenHeader } from "@/components/app";
import { EmptyState, Skeleton } from "@/components/ui";
import { usePractice } from "@/hooks/practices/usePractice";

import { PracticePage } from "./PracticePage";

const SKELETON = (
  <>
    <Skeleton className="h-40 rounded-2xl" />
    <Skeleton className="h-8 w-2/3" />
    <Skeleton className="h-5 w-5/6" />
    <Skeleton className="h-5 w-1/2" />
    <Skeleton className="mt-3 h-64" />
  </>
);

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation("practices", { keyPrefix: "page" });
  const router = useRouter();
  const { id, reportId } = useLocalSearchParams<{ id: string; reportId?: string }>();
  const query = usePractice(id);

  if (query.data) return <PracticePage practice={query.data} reportId={reportId} />;
  return (
    <Screen header={<ScreenHeader />}>
      {hasErrorCode(query.error, "not_found") ? (
        <EmptyState
          icon="searchOff"
          title={t("notFoundTitle")}
          description={t("notFoundMessage")}
          action={{ label: t("notFoundAction"), onPress: () => router.dismissTo("/clinics") }}
        />
      ) : (
        <QueryState query={query} skeleton={SKELETON} offlineMessage={t("offlineMessage")} />
      )}
    </Screen>
  );
}
