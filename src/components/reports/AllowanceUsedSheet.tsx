import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet, SheetHeading } from "@/components/ui";
import { formatLongDate } from "@/helpers/dates/formatDate";

interface AllowanceUsedSheetProps {
  isOpen: boolean;
  resetDate: string;
  onClose: () => void;
}

export function AllowanceUsedSheet({
  isOpen,
  resetDate,
  onClose,
}: AllowanceUsedSheetProps): ReactElement {
  const { t } = useTranslation("home", { keyPrefix: "blocked.allowance" });
  const router = useRouter();

  function openUrgentHelp(): void {
    onClose();
    router.navigate("/urgent-help");
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("title")} isTitleHidden>
      <SheetHeading
        icon="calendar"
        title={t("title")}
        message={t("message", { date: formatLongDate(resetDate) })}
      />
      <Button label={t("close")} onPress={onClose} />
      <Button
        label={t("urgentHelp")}
        variant="ghost"
        tone="concern"
        size="compact"
        onPress={openUrgentHelp}
      />
    </Sheet>
  );
}
