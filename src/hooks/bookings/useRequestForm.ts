import { useRouter } from "expo-router";
import { useEffect } from "react";
import { type Control, useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import {
  type BookingInput,
  type BookingPreviewInput,
  createBooking,
  type ReadyReport,
} from "@/api/generated";
import { useReports } from "@/hooks/reports/useReports";

import { useQueueBooking } from "./useQueueBooking";

interface RequestFormValues {
  note: string;
  includeSummary: boolean;
  hasConsent: boolean;
}

export type RequestFormControl = Control<RequestFormValues>;

export interface RequestFormState {
  control: RequestFormControl;
  /** The report whose summary can be attached: `sourceReportId`'s, or else the latest. */
  report: ReadyReport | undefined;
  /** The current field values, as both the preview and the request send them. */
  bookingInput: BookingPreviewInput;
  isSending: boolean;
  isQueued: boolean;
  error: Error | null;
  setIncludeSummary: (includeSummary: boolean) => void;
  /** Focuses the note when it is invalid. */
  validateNote: () => Promise<boolean>;
  submitRequest: () => void;
}

export function useRequestForm(practiceId: string, sourceReportId?: string): RequestFormState {
  const router = useRouter();
  const { data: reports } = useReports();
  const report = reports?.find(({ id }) => id === sourceReportId) ?? reports?.[0];
  const { control, handleSubmit, setValue, trigger } = useForm<RequestFormValues>({
    defaultValues: { note: "", includeSummary: false, hasConsent: false },
  });
  const [note, includeSummary] = useWatch({ control, name: ["note", "includeSummary"] });
  const bookingInput = {
    practiceId,
    reportId: includeSummary ? report?.id : null,
    note,
    includeSummary,
  };
  const {
    queueBooking,
    isPending: isSending,
    isSuccess: isQueued,
    error,
  } = useQueueBooking(practiceId, (body: BookingInput) => createBooking({ body }));

  // An effect runs after UnsavedChangesGuard is disabled. dismissTo pops the form off the stack.
  useEffect(() => {
    if (isQueued) router.dismissTo("/bookings");
  }, [isQueued, router]);

  function setIncludeSummary(isIncluded: boolean): void {
    setValue("includeSummary", isIncluded);
    // Consent that was given without the summary does not cover it.
    if (isIncluded) setValue("hasConsent", false);
  }

  function validateNote(): Promise<boolean> {
    return trigger("note", { shouldFocus: true });
  }

  function submitRequest(): void {
    Keyboard.dismiss();
    void handleSubmit(
      ({ hasConsent }) => hasConsent && queueBooking({ ...bookingInput, hasConsent }),
    )();
  }

  return {
    control,
    report,
    bookingInput,
    isSending,
    isQueued,
    error,
    setIncludeSummary,
    validateNote,
    submitRequest,
  };
}
