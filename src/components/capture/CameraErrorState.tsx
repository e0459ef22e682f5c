import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Pill } from "@/components/ui";

/** Says why there is no camera, and that the draft's answers are saved. */
export function CameraErrorState({ reason }: { reason: "denied" | "unavailable" }): ReactElement {
  const { t } = useTranslation("capture");
  return (
    <EmptyState
      icon="cameraOff"
      tone="watch"
      title={t(`${reason}.title`)}
      description={t(`${reason}.message`)}
    >
      <Pill tone="brand" icon="check" label={t("answersSaved")} className="mt-2 self-center" />
    </EmptyState>
  );
}
