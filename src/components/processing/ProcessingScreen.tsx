import type { ReactElement } from "react";

import { useOpenReadyReport } from "@/hooks/processing/useOpenReadyReport";
import { useSubmission } from "@/hooks/processing/useSubmission";

import { ProcessingFailure } from "./ProcessingFailure";
import { ProcessingProgress } from "./ProcessingProgress";
import { RejectedPhotos } from "./RejectedPhotos";

export function ProcessingScreen(): ReactElement {
  const { progress, report, failureKind, retrySubmission } = useSubmission();
  useOpenReadyReport(report);

  if (failureKind === null) return <ProcessingProgress progress={progress} />;
  if (failureKind === "photos") return <RejectedPhotos onSkip={retrySubmission} />;
  return <ProcessingFailure kind={failureKind} onRetry={retrySubmission} />;
}
