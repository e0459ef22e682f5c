import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { ReadyReport } from "@/api/generated";
import { buildReportHtml, getPdfTitle } from "@/helpers/reports/pdf/buildReportHtml";
import { useAccount } from "@/hooks/account/useAccount";
import { useServices } from "@/services/services";
import { showToast } from "@/stores/toastStore";

export function useShareReport(report: ReadyReport): {
  shareReport: () => void;
  isSharing: boolean;
} {
  const { t } = useTranslation("reports");
  const { pdfSharer } = useServices();
  const { data: account } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      pdfSharer.sharePdf({
        html: buildReportHtml(report, account),
        title: getPdfTitle(report),
      }),
    onError: () => showToast(t("share.failure"), "error"),
  });
  return { shareReport: () => mutate(), isSharing: isPending };
}
