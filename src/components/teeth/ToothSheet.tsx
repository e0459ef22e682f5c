import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ToothEntry } from "@/api/generated";
import { Button, Divider, type IconName, Pill, Sheet, Text } from "@/components/ui";
import { getToothName } from "@/helpers/teeth/toothLabels";
import { getAdjacentTooth, getUkNotation } from "@/helpers/teeth/toothNumbering";
import { getToothStatus, type ToothStatus } from "@/helpers/teeth/toothStatus";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";
import type { Tone } from "@/tokens/tones";

import { ToothLocator } from "./ToothLocator";

const STATUS_PILLS: Record<ToothStatus, { tone: Tone; icon: IconName }> = {
  concern: { tone: "concern", icon: "exclamation" },
  watch: { tone: "watch", icon: "eye" },
  painArea: { tone: "watch", icon: "bolt" },
  nothingSpotted: { tone: "brand", icon: "check" },
  notAssessed: { tone: "neutral", icon: "eyeOff" },
};

interface ToothSheetProps {
  tooth: ToothEntry;
  onSelect: (fdi: number) => void;
  onClose: () => void;
}

export function ToothSheet({ tooth, onSelect, onClose }: ToothSheetProps): ReactElement {
  const { t } = useTranslation("reports");
  const isLargeText = useIsLargeText();
  const { fdi, note } = tooth;
  const name = getToothName(fdi);
  const status = getToothStatus(tooth);
  const statusLabel = t(`status.${status}`);
  useAnnouncement(`${name}. ${statusLabel}.`);

  return (
    <Sheet isOpen onClose={onClose} title={name} isTitleHidden>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="secondary" color="brand" className="font-semibold">
            {t("tooth.number", { fdi })}
          </Text>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="secondary" color="muted">
            {t("tooth.ukNotation", { notation: getUkNotation(fdi) })}
          </Text>
        </View>
        {!isLargeText && <ToothLocator tooth={tooth} />}
      </View>
      <Divider isDashed />
      <Pill label={statusLabel} {...STATUS_PILLS[status]} />
      <Text className="min-h-[72px]">{note}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t("tooth.previous")}
          variant="soft"
          icon="chevronLeft"
          className="min-w-[48%] grow"
          onPress={() => onSelect(getAdjacentTooth(fdi, -1))}
        />
        <Button
          label={t("tooth.next")}
          variant="soft"
          trailingIcon="chevronRight"
          className="min-w-[48%] grow"
          onPress={() => onSelect(getAdjacentTooth(fdi, 1))}
        />
      </View>
    </Sheet>
  );
}
