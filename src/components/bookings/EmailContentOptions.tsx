import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Row, RowGroup, Sheet, Switch } from "@/components/ui";
import { formatDayAndMonth } from "@/helpers/dates/formatDate";
import type { RequestFormState } from "@/hooks/bookings/useRequestForm";

import { EmailPreview } from "./EmailPreview";

interface EmailContentOptionsProps {
  practiceName: string;
  form: RequestFormState;
}

/** The report summary switch, when there is a report, and the preview of the email. */
export function EmailContentOptions({
  practiceName,
  form,
}: EmailContentOptionsProps): ReactElement {
  const { t } = useTranslation(["bookings", "common"]);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { report, bookingInput, setIncludeSummary, validateNote } = form;

  async function openPreview(): Promise<void> {
    if (await validateNote()) setIsPreviewOpen(true);
  }

  return (
    <>
      <RowGroup isDashed>
        {report && (
          <Switch
            label={t("form.summaryLabel")}
            description={t("form.summaryDescription", { date: formatDayAndMonth(report.readyAt) })}
            isOn={bookingInput.includeSummary}
            onChange={setIncludeSummary}
          />
        )}
        <Row color="brand" title={t("preview.open")} onPress={() => void openPreview()} />
      </RowGroup>
      <Sheet
        isOpen={isPreviewOpen}
        title={t("preview.title")}
        onClose={() => setIsPreviewOpen(false)}
      >
        <EmailPreview practiceName={practiceName} bookingInput={bookingInput} />
        <Button
          label={t("common:actions.done")}
          variant="soft"
          onPress={() => setIsPreviewOpen(false)}
        />
      </Sheet>
    </>
  );
}
