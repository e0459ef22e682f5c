import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorMessage } from "@/api/errorMessages";
import { EmptyState, ErrorState, Skeleton } from "@/components/ui";
import { useIsOnline } from "@/hooks/network/useIsOnline";

const DEFAULT_SKELETON = [0, 1, 2].map((index) => <Skeleton key={index} />);

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  /** Says what needs the connection, when there is no cached data. */
  offlineMessage?: string;
  /** Omitted by a screen that renders another layout once it has data. */
  children?: (data: Data) => ReactNode;
}

/** Renders the query's data, cached or fresh; without data, its offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton = DEFAULT_SKELETON,
  offlineMessage,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children?.(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="offline"
        tone="watch"
        title={t("offline.title")}
        description={offlineMessage ?? t("offline.message")}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t("states.loading")} className="gap-3">
      {skeleton}
    </View>
  );
}
