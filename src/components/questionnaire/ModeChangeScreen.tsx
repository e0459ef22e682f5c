import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReportMode } from "@/api/generated";
import { ActionBar, Screen } from "@/components/app";
import { Button, EmptyState } from "@/components/ui";
import { useDraftModeChange } from "@/hooks/questionnaire/useDraftModeChange";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { StepHeader } from "./StepHeader";

/** Explains why a draft has to change to `mode`: an 18th birthday, or a corrected date of birth. */
export function ModeChangeScreen({ mode }: { mode: ReportMode }): ReactElement {
  const { t } = useTranslation(["questionnaire", "common"]);
  const changeDraftMode = useDraftModeChange();
  const title = t(`modeChange.${mode}.title`);
  useAnnouncement(title);
  return (
    <Screen
      header={<StepHeader />}
      footer={
        <ActionBar>
          <Button label={t("common:actions.continue")} onPress={() => changeDraftMode(mode)} />
        </ActionBar>
      }
    >
      <EmptyState
        icon={mode === "photo" ? "camera" : "checklist"}
        title={title}
        description={t(`modeChange.${mode}.message`)}
      />
    </Screen>
  );
}
