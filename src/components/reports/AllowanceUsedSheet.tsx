import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, IconDisc, Sheet, Text } from "@/components/ui";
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
      <View className="items-center gap-2 pb-1">
        <IconDisc icon="calendar" size="large" />
        <Text role="heading" variant="heading" className="text-center">
          {t("title")}
        </Text>
        <Text color="muted" className="text-center">
          {t("message", { date: formatLongDate(resetDate) })}
        </Text>
      </View>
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
