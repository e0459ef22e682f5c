import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmationSheet } from "@/components/ui";
import type { ButtonProps } from "@/components/ui/Button";
import { useAccount } from "@/hooks/account/useAccount";
import { type StartBlockReason, useStartReport } from "@/hooks/questionnaire/useStartReport";

import { AllowanceUsedSheet } from "./AllowanceUsedSheet";

/** Starts a report, or opens the sheet that says why it cannot. Offline, it is disabled. */
export function StartReportButton(
  buttonProps: Pick<ButtonProps, "variant" | "className">,
): ReactElement {
  const { t } = useTranslation("home");
  const router = useRouter();
  const { data: account } = useAccount();
  const { blockReason, startReport } = useStartReport();
  const [shownReason, setShownReason] = useState<StartBlockReason | null>(null);
  const modeIcon = account?.isMinor ? "checklist" : "camera";

  function closeSheet(): void {
    setShownReason(null);
  }

  function openProfile(): void {
    closeSheet();
    router.navigate("/profile");
  }

  return (
    <>
      <Button
        label={t("start.action")}
        icon={blockReason === "allowance" ? "lock" : modeIcon}
        isDisabled={blockReason === "offline"}
        onPress={blockReason === null ? startReport : () => setShownReason(blockReason)}
        {...buttonProps}
      />
      {account && (
        <AllowanceUsedSheet
          isOpen={shownReason === "allowance"}
          resetDate={account.allowance.resetDate}
          onClose={closeSheet}
        />
      )}
      <ConfirmationSheet
        isOpen={shownReason === "consent"}
        icon="shieldCheck"
        title={t("blocked.consent.title")}
        message={t("blocked.consent.message")}
        confirmLabel={t("blocked.consent.action")}
        onConfirm={openProfile}
        onClose={closeSheet}
      />
    </>
  );
}
