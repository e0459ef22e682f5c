import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "@/components/ui";
import type { ScoreChange } from "@/helpers/reports/scoreChange";

import { SCORE_CHANGE_STYLES } from "./scoreChangeStyles";

export function ScoreChangePill({ scoreChange }: { scoreChange: ScoreChange }): ReactElement {
  const { t } = useTranslation("reports");
  const { direction, points, month } = scoreChange;
  return (
    <Pill
      label={t(`change.${direction}`, { points, month })}
      className="self-center"
      {...SCORE_CHANGE_STYLES[direction]}
    />
  );
}
