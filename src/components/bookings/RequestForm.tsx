import { type ReactElement, useEffect } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Practice } from "@/api/generated";
import { Screen, SubmitBar, UnsavedChangesGuard } from "@/components/app";
import { Checkbox, IconDisc, Row, RowGroup } from "@/components/ui";
import { useAccount } from "@/hooks/account/useAccount";
import { useRequestBlocker } from "@/hooks/bookings/useRequestBlocker";
import { useRequestForm } from "@/hooks/bookings/useRequestForm";
import { useConsentErrorScroll } from "@/hooks/ui/useConsentErrorScroll";

import { EmailContentOptions } from "./EmailContentOptions";
import { NoteField } from "./NoteField";
import { RequestBlockerNotice } from "./RequestBlockerNotice";

interface RequestFormProps {
  header: ReactElement;
  practice: Practice;
  /** The report whose matches led here. */
  reportId?: string;
}

export function RequestForm({ header, practice, reportId }: RequestFormProps): ReactElement {
  const { t } = useTranslation("bookings", { keyPrefix: "form" });
  const email = useAccount().data?.email;
  const blocker = useRequestBlocker(practice);
  const form = useRequestForm(practice.id, reportId);
  const { control, bookingInput, isSending, isQueued, error, submitRequest } = form;
  const scrollRef = useConsentErrorScroll(control, "hasConsent");
  // The request that was just queued is itself a blocker.
  const isBlocked = blocker !== null && !isQueued;

  useEffect(() => {
    if (isBlocked) scrollRef.current?.scrollTo({ y: 0 });
  }, [isBlocked, scrollRef]);

  const submitBar = (
    <SubmitBar
      label={t("submit")}
      icon="send"
      offlineMessage={t("submitOffline")}
      isBusy={isSending || isQueued}
      isDisabled={isBlocked}
      error={isBlocked ? null : error}
      onSubmit={submitRequest}
    />
  );

  return (
    <Screen header={header} footer={submitBar} scrollRef={scrollRef}>
      {isBlocked && <RequestBlockerNotice isAlert practice={practice} blocker={blocker} />}
      <RowGroup>
        <Row
          accessible
          leading={<IconDisc icon="tooth" />}
          title={practice.name}
          description={email ? t("repliesTo", { email }) : undefined}
        />
      </RowGroup>
      <NoteField control={control} />
      <EmailContentOptions practiceName={practice.name} form={form} />
      <Controller
        control={control}
        name="hasConsent"
        rules={{ required: true }}
        render={({ field, fieldState }) => (
          <Checkbox
            label={t(bookingInput.includeSummary ? "consentWithSummary" : "consent", {
              practiceName: practice.name,
            })}
            isChecked={field.value}
            error={fieldState.error && t("consentRequired")}
            onChange={field.onChange}
          />
        )}
      />
      <UnsavedChangesGuard hasUnsavedChanges={bookingInput.note.trim() !== "" && !isQueued} />
    </Screen>
  );
}
