import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Treatment } from "@/api/generated";
import { Chip, Sheet } from "@/components/ui";

interface TreatmentSheetProps {
  isOpen: boolean;
  selectedTreatment?: Treatment;
  onSelect: (treatment: Treatment) => void;
  onClose: () => void;
}

export function TreatmentSheet({
  isOpen,
  selectedTreatment,
  onSelect,
  onClose,
}: TreatmentSheetProps): ReactElement {
  const { t } = useTranslation("matches");
  return (
    <Sheet isOpen={isOpen} title={t("treatment.title")} onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={t("treatment.title")}
        className="flex-row flex-wrap gap-2"
      >
        {Object.values(Treatment).map((treatment) => (
          <Chip
            key={treatment}
            role="radio"
            label={treatment}
            isSelected={treatment === selectedTreatment}
            onPress={() => onSelect(treatment)}
          />
        ))}
      </View>
    </Sheet>
  );
}
