import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ReportMode } from "@/api/generated";
import { Icon, RowGroup, Spinner, Text } from "@/components/ui";
import { PHOTO_SLOTS } from "@/helpers/capture/draftPhotos";
import {
  SUBMISSION_STAGES,
  type SubmissionProgress,
  type SubmissionStage,
} from "@/helpers/processing/submissionProgress";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

type StageStatus = "pending" | "active" | "done";

const STATUS_MARKS: Record<StageStatus, ReactElement> = {
  pending: <View className="h-5 w-5 rounded-full border-2 border-divider" />,
  active: <Spinner />,
  done: <Icon name="checkCircleFilled" size={24} color="brand" />,
};

interface StageRowProps {
  status: StageStatus;
  label: string;
  /** Shown while the stage is active. */
  percent?: number;
}

function StageRow({ status, label, percent }: StageRowProps): ReactElement {
  useAnnouncement(status === "active" ? label : undefined);
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 py-3">
      <View className="w-6 items-center">{STATUS_MARKS[status]}</View>
      <Text
        variant={status === "pending" ? "body" : "label"}
        color={status === "pending" ? "muted" : "foreground"}
        className="flex-1"
      >
        {label}
      </Text>
      {status === "active" && percent !== undefined && (
        <Text variant="secondary" color="muted">{`${percent}%`}</Text>
      )}
    </View>
  );
}

function getStageStatus(stage: SubmissionStage, activeStage: SubmissionStage): StageStatus {
  if (stage === activeStage) return "active";
  return SUBMISSION_STAGES.indexOf(stage) < SUBMISSION_STAGES.indexOf(activeStage)
    ? "done"
    : "pending";
}

interface StageListProps {
  mode: ReportMode;
  progress: SubmissionProgress;
}

export function StageList({
  mode,
  progress: { stage, sentPhotoCount },
}: StageListProps): ReactElement {
  const { t } = useTranslation("processing");
  const answersStatus = getStageStatus("answers", stage);
  const photosStatus = getStageStatus("photos", stage);
  const total = PHOTO_SLOTS.length;
  const number = Math.min(Math.floor(sentPhotoCount) + 1, total);
  return (
    <RowGroup>
      <StageRow
        status={answersStatus}
        label={t(answersStatus === "done" ? "stages.answersSaved" : "stages.savingAnswers")}
      />
      {mode === "photo" && (
        <StageRow
          status={photosStatus}
          label={t(`stages.photos.${photosStatus}`, { number, total })}
          percent={Math.round((100 * sentPhotoCount) / total)}
        />
      )}
      <StageRow status={getStageStatus("analysis", stage)} label={t(`stages.analysis.${mode}`)} />
    </RowGroup>
  );
}
