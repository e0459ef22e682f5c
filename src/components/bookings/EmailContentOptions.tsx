import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { BookingPreviewInput, ReadyReport } from "@/api/generated";
import { Button, Row, RowGroup, Sheet, Switch } from "@/components/ui";
import { formatDayAndMonth } from "@/helpers/dates/formatDate";

import { EmailPreview } from "./EmailPreview";

interface EmailContentOptionsProps {
  practiceName: string;
  report: ReadyReport | undefined;
  draft: BookingPreviewInput;
  onIncludeSummaryChange: (includeSummary: boolean) => void;
}

/** The report summary switch, when there is a report, and the preview of the email. */
export function EmailContentOptions({
  practiceName,
  report,
  draft,
  onIncludeSummaryChange,
}: EmailContentOptionsProps): ReactElement {
  const { t } = useTranslation(["bookings", "common"]);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  function openPreview(): void {
    Keyboard.dismiss();
    setIsPreviewOpen(true);
  }

  return (
    <>
      <RowGroup isDashed>
        {report && (
          <Switch
            label={t("form.summaryLabel")}
            description={t("form.summaryDescription", { date: formatDayAndMonth(report.readyAt) })}
            isOn={draft.includeSummary}
            onChange={onIncludeSummaryChange}
          />
        )}
        <Row color="brand" title={t("preview.open")} onPress={openPreview} />
      </RowGroup>
      <Sheet
        isOpen={isPreviewOpen}
        title={t("preview.title")}
        onClose={() => setIsPreviewOpen(false)}
      >
        <EmailPreview practiceName={practiceName} draft={draft} />
        <Button
          label={t("common:actions.done")}
          variant="soft"
          onPress={() => setIsPreviewOpen(false)}
        />
      </Sheet>
    </>
  );
}
