import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Allowance } from "@/api/generated";
import { AllowanceUsedSheet } from "@/components/reports/AllowanceUsedSheet";
import { Button, ConfirmationSheet, IconButton, Text } from "@/components/ui";
import type { DraftProgress } from "@/helpers/questionnaire/reportDraft";

import { HeroCard } from "./HeroCard";

function DraftProgressBar({ progress }: { progress: DraftProgress }): ReactElement {
  const { t } = useTranslation("home");
  const label = t(`draft.steps.${progress.step}`, { ...progress });
  const percentage = Math.round(progress.completedFraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="gap-2"
    >
      <Text variant="secondary" color="onHero" className="font-semibold">
        {label}
      </Text>
      <View className="h-1.5 rounded-full bg-white/25">
        <View className="h-full rounded-full bg-on-hero" style={{ width: `${percentage}%` }} />
      </View>
    </View>
  );
}

interface DraftCardProps {
  allowance: Allowance;
  progress: DraftProgress;
  onContinue: () => void;
  onDiscard: () => void;
}

export function DraftCard({
  allowance,
  progress,
  onContinue,
  onDiscard,
}: DraftCardProps): ReactElement {
  const { t } = useTranslation("home");
  const [openSheet, setOpenSheet] = useState<"discard" | "allowance" | null>(null);
  const { remainingCount, resetDate } = allowance;
  return (
    <HeroCard
      title={t("draft.title")}
      description={t("allowance.remaining", { count: remainingCount })}
    >
      <DraftProgressBar progress={progress} />
      <View className="flex-row gap-2">
        <Button
          label={t("draft.continue")}
          variant="onHero"
          className="flex-1"
          // Another phone may have used the allowance since this draft began.
          onPress={remainingCount > 0 ? onContinue : () => setOpenSheet("allowance")}
        />
        <IconButton
          icon="delete"
          label={t("draft.discard")}
          color="onHero"
          className="h-auto w-[52px] rounded-xl bg-white/15"
          onPress={() => setOpenSheet("discard")}
        />
      </View>
      <AllowanceUsedSheet
        isOpen={openSheet === "allowance"}
        resetDate={resetDate}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmationSheet
        isOpen={openSheet === "discard"}
        icon="delete"
        tone="concern"
        title={t("draft.discardTitle")}
        message={t("draft.discardMessage")}
        confirmLabel={t("draft.discardConfirm")}
        cancelLabel={t("draft.discardCancel")}
        onConfirm={onDiscard}
        onClose={() => setOpenSheet(null)}
      />
    </HeroCard>
  );
}
