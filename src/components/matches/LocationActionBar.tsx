import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SubmitBar } from "@/components/app";
import type { MatchCriteriaForm } from "@/hooks/matches/useMatchCriteriaForm";

interface LocationActionBarProps {
  form: MatchCriteriaForm;
  onChooseTreatment: () => void;
}

export function LocationActionBar({
  form,
  onChooseTreatment,
}: LocationActionBarProps): ReactElement {
  const { t } = useTranslation("matches");
  const isTreatmentMissing = form.priority === "treatment" && !form.treatment;
  return (
    <SubmitBar
      label={t(isTreatmentMissing ? "treatment.choose" : "location.submit")}
      offlineMessage={t("location.submitOffline")}
      isBusy={form.isSubmitting}
      error={form.error}
      onSubmit={isTreatmentMissing ? onChooseTreatment : form.submitCriteria}
    />
  );
}
