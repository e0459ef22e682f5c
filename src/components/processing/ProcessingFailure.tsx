import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type IconName } from "@/components/ui";
import { formatDayAndMonth } from "@/helpers/dates/formatDate";
import type { FailureKind } from "@/helpers/processing/submissionFailure";
import { useAccount } from "@/hooks/account/useAccount";
import { useIsOnline } from "@/hooks/network/useIsOnline";
import { discardDraft } from "@/hooks/questionnaire/discardDraft";
import { useServices } from "@/services/services";
import { updateDraft } from "@/stores/reportDraftStore";
import type { Tone } from "@/tokens/tones";

import { FailureLayout } from "./FailureLayout";

type ActionName =
  "retry" | "finishLater" | "reviewAnswers" | "openProfile" | "openReports" | "discard";

interface FailurePresentation {
  icon: IconName;
  tone: Tone;
  actionNames: [primary: ActionName, secondary: ActionName];
}

interface ProcessingFailureProps {
  kind: Exclude<FailureKind, "photos">;
  onRetry: () => void;
}

const PRESENTATIONS: Record<ProcessingFailureProps["kind"] | "offline", FailurePresentation> = {
  offline: { icon: "offline", tone: "watch", actionNames: ["retry", "finishLater"] },
  network: { icon: "offline", tone: "watch", actionNames: ["retry", "finishLater"] },
  timeout: { icon: "hourglass", tone: "watch", actionNames: ["retry", "finishLater"] },
  server: { icon: "alert", tone: "concern", actionNames: ["retry", "finishLater"] },
  rateLimit: { icon: "clock", tone: "watch", actionNames: ["retry", "finishLater"] },
  dailyLimit: { icon: "clock", tone: "watch", actionNames: ["finishLater", "retry"] },
  answers: { icon: "checklist", tone: "info", actionNames: ["reviewAnswers", "finishLater"] },
  consent: { icon: "shieldCheck", tone: "info", actionNames: ["openProfile", "retry"] },
  allowance: { icon: "calendar", tone: "info", actionNames: ["openReports", "discard"] },
};

export function ProcessingFailure({ kind, onRetry }: ProcessingFailureProps): ReactElement {
  const { t } = useTranslation("processing");
  const router = useRouter();
  const { photoFiles } = useServices();
  const { data: account } = useAccount();
  const isOnline = useIsOnline();

  const actionHandlers: Record<ActionName, () => void> = {
    retry: onRetry,
    finishLater: () => router.dismissTo("/"),
    reviewAnswers: () => updateDraft({ step: "questions" }),
    openProfile: () => router.navigate("/profile"),
    openReports: () => router.dismissTo("/reports"),
    discard: () => void discardDraft(photoFiles),
  };
  const failureName = kind === "network" && !isOnline ? "offline" : kind;
  const { icon, tone, actionNames } = PRESENTATIONS[failureName];
  const [primaryName, secondaryName] = actionNames;

  return (
    <FailureLayout
      icon={icon}
      tone={tone}
      title={t(`failures.${failureName}.title`)}
      message={t(`failures.${failureName}.message`, {
        resetDate: formatDayAndMonth(account?.allowance.resetDate),
      })}
      isAllowanceIntact={kind !== "allowance"}
      actions={
        <>
          <Button
            label={t(`actions.${primaryName}`)}
            icon={primaryName === "retry" ? "refresh" : undefined}
            onPress={actionHandlers[primaryName]}
          />
          <Button
            label={t(`actions.${secondaryName}`)}
            variant="ghost"
            size="compact"
            onPress={actionHandlers[secondaryName]}
          />
        </>
      }
    />
  );
}
