import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ReadyReport } from "@/api/generated";
import { QueryState } from "@/components/app";
import { EmptyState, Skeleton } from "@/components/ui";
import type { ReportQuery } from "@/hooks/reports/useReport";

const SKELETON = (
  <>
    <Skeleton className="h-80 rounded-2xl" />
    <Skeleton />
    <Skeleton className="h-48 rounded-2xl" />
  </>
);

interface ReportQueryStateProps {
  query: ReportQuery;
  children: (report: ReadyReport) => ReactNode;
}

/** Adds the not-found state to QueryState. */
export function ReportQueryState({ query, children }: ReportQueryStateProps): ReactElement {
  const { t } = useTranslation("reports");
  const router = useRouter();
  const notFoundState = (
    <EmptyState
      icon="searchOff"
      title={t("notFound.title")}
      description={t("notFound.message")}
      action={{ label: t("notFound.action"), onPress: () => router.dismissTo("/reports") }}
    />
  );
  return (
    <QueryState query={query} skeleton={SKELETON}>
      {(report) => {
        if (report) return children(report);
        return query.isFetching ? SKELETON : notFoundState;
      }}
    </QueryState>
  );
}
