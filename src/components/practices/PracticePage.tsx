import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Practice } from "@/api/generated";
import { Screen } from "@/components/app";
import { RequestBlockerNotice } from "@/components/bookings/RequestBlockerNotice";
import { useRequestBlocker } from "@/hooks/bookings/useRequestBlocker";
import { useMatches } from "@/hooks/matches/useMatches";
import { useIsOnline } from "@/hooks/network/useIsOnline";
import { useCurrentTime } from "@/hooks/ui/useCurrentTime";

import { PracticeActionBar } from "./PracticeActionBar";
import { PracticeDetails } from "./PracticeDetails";
import { HEADER_HEIGHT, PracticeHeader } from "./PracticeHeader";
import { PracticeLinks } from "./PracticeLinks";
import { PracticeMap } from "./PracticeMap";
import { PracticeSummary } from "./PracticeSummary";

/** The map's height below the status bar. */
const MAP_HEIGHT = 184;

interface PracticePageProps {
  practice: Practice;
  /** The report whose matches led here. */
  reportId?: string;
}

export function PracticePage({ practice, reportId }: PracticePageProps): ReactElement {
  const now = useCurrentTime();
  const blocker = useRequestBlocker(practice);
  const match = useMatches(reportId).data?.matches.find(
    (match) => match.practice.id === practice.id,
  );
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const [isScrolledPastMap, setIsScrolledPastMap] = useState(false);
  const insets = useSafeAreaInsets();
  // The offline banner covers the top inset.
  const topInset = useIsOnline() ? insets.top : 0;
  const mapScrollDistance = hasMapFailed ? 0 : MAP_HEIGHT - HEADER_HEIGHT;

  return (
    <Screen
      edges={["bottom"]}
      isScrollable={false}
      contentClassName="gap-0 p-0"
      footer={<PracticeActionBar practice={practice} reportId={reportId} blocker={blocker} />}
    >
      <PracticeHeader title={practice.name} topInset={topInset} isOpaque={isScrolledPastMap} />
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsScrolledPastMap(nativeEvent.contentOffset.y > mapScrollDistance)
        }
      >
        {hasMapFailed ? (
          <View style={{ height: topInset + HEADER_HEIGHT }} />
        ) : (
          <PracticeMap
            practice={practice}
            height={insets.top + MAP_HEIGHT}
            onError={() => setHasMapFailed(true)}
          />
        )}
        <View className="gap-3 p-4">
          <PracticeSummary practice={practice} distanceKm={match?.distanceKm} now={now} />
          {blocker && <RequestBlockerNotice practice={practice} blocker={blocker} />}
          <PracticeLinks practice={practice} />
          {practice.isListed && <PracticeDetails practice={practice} now={now} />}
        </View>
      </ScrollView>
    </Screen>
  );
}
