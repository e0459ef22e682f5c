import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import type { Place, Priority, Treatment } from "@/api/generated";
import { Screen, ScreenHeader, ScreenTitle } from "@/components/app";
import { SearchHint } from "@/components/search/SearchHint";
import { EmptyState, FieldError, SearchField } from "@/components/ui";
import { useMatchCriteriaForm } from "@/hooks/matches/useMatchCriteriaForm";
import { usePlaceSearchInput } from "@/hooks/matches/usePlaceSearch";
import { useIsOnline } from "@/hooks/network/useIsOnline";

import { LocationActionBar } from "./LocationActionBar";
import { PlaceCard } from "./PlaceCard";
import { PlaceSuggestions } from "./PlaceSuggestions";
import { PriorityChooser } from "./PriorityChooser";
import { TreatmentSheet } from "./TreatmentSheet";

export function LocationScreen(): ReactElement {
  const { t } = useTranslation("matches", { keyPrefix: "location" });
  const { id: reportId } = useLocalSearchParams<{ id: string }>();
  const isOnline = useIsOnline();
  const form = useMatchCriteriaForm(reportId);
  const { searchText, status, minLength, clearText, fieldProps } = usePlaceSearchInput();
  const [isTreatmentSheetOpen, setIsTreatmentSheetOpen] = useState(false);
  const confirmablePlace = status === "empty" ? form.place : null;

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    clearText();
    form.updateSelection({ place });
  }

  function selectPriority(priority: Priority): void {
    if (priority === "treatment") setIsTreatmentSheetOpen(true);
    else form.updateSelection({ priority });
  }

  function selectTreatment(treatment: Treatment): void {
    setIsTreatmentSheetOpen(false);
    form.updateSelection({ priority: "treatment", treatment });
  }

  return (
    <Screen
      header={<ScreenHeader title={t("header")} />}
      footer={
        confirmablePlace && (
          <LocationActionBar form={form} onChooseTreatment={() => setIsTreatmentSheetOpen(true)} />
        )
      }
    >
      <ScreenTitle title={t("title")} className="pt-0" />
      <SearchField
        label={t("searchLabel")}
        placeholder={t(form.place ? "searchAgainPlaceholder" : "searchLabel")}
        autoFocus={!form.place && isOnline}
        autoCapitalize="words"
        // The placeholder is clipped beyond this on a 320-point screen.
        maxFontSizeMultiplier={1.75}
        {...fieldProps}
      />
      {!isOnline && <SearchHint message={t("offlineMessage")} />}
      {isOnline && status === "tooShort" && (
        <SearchHint message={t("tooShort", { count: minLength })} />
      )}
      {status === "searchable" && (
        <PlaceSuggestions searchText={searchText} onSelect={selectPlace} />
      )}
      {status !== "searchable" && !confirmablePlace && (
        <EmptyState icon="pin" title={t("idleTitle")} description={t("idleMessage")} />
      )}
      {confirmablePlace && (
        <>
          <PlaceCard place={confirmablePlace} isRemembered={form.isPlaceRemembered} />
          {form.isPlaceUnknown && <FieldError message={t("placeUnknown")} />}
          <PriorityChooser
            selectedPriority={form.priority}
            treatment={form.treatment}
            onSelect={selectPriority}
          />
        </>
      )}
      <TreatmentSheet
        isOpen={isTreatmentSheetOpen}
        selectedTreatment={form.treatment}
        onSelect={selectTreatment}
        onClose={() => setIsTreatmentSheetOpen(false)}
      />
    </Screen>
  );
}
