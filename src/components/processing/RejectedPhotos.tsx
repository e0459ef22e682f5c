import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PhotoSlot } from "@/api/generated";
import { SlotDrawing } from "@/components/capture/SlotDrawing";
import { Button, Row, RowGroup } from "@/components/ui";
import { canSkipPhoto, type DraftPhoto, listUnconfirmedSlots } from "@/helpers/capture/draftPhotos";
import { confirmPhoto } from "@/hooks/capture/photoNavigation";
import { useActiveDraft } from "@/hooks/questionnaire/useActiveDraft";
import { useServices } from "@/services/services";
import { deleteDraftPhoto, updateDraft } from "@/stores/reportDraftStore";

import { FailureLayout } from "./FailureLayout";

function RejectedPhotoRow({ slot, photo }: { slot: PhotoSlot; photo: DraftPhoto }): ReactElement {
  const { t } = useTranslation("capture");
  const { issue } = photo;
  return (
    <Row
      title={t(`slots.${slot}.name`)}
      description={
        issue ? `${t(`issues.${issue}.label`)}. ${t(`issues.${issue}.advice`)}` : undefined
      }
      leading={
        <View className="h-16 w-16 items-center justify-center rounded-xl bg-brand-tint">
          <SlotDrawing slot={slot} variant="solid" />
        </View>
      }
    />
  );
}

/** Asks again for only the photos that the server rejected or the phone lost. */
export function RejectedPhotos({ onSkip }: { onSkip: () => void }): ReactElement {
  const { t } = useTranslation("processing");
  const { photoFiles } = useServices();
  const { photos } = useActiveDraft();
  const rejectedSlots = listUnconfirmedSlots(photos);
  const skippableSlot = rejectedSlots.find((slot) => canSkipPhoto(photos[slot]));
  const count = rejectedSlots.length;

  function retakePhotos(): void {
    rejectedSlots.forEach((slot) => deleteDraftPhoto(photoFiles, slot));
    updateDraft({ step: "photos" });
  }

  function skipPhoto(slot: PhotoSlot): void {
    confirmPhoto(slot);
    if (count === 1) onSkip();
  }

  return (
    <FailureLayout
      icon="camera"
      tone="watch"
      title={t("rejectedPhotos.title", { count })}
      message={t(skippableSlot ? "rejectedPhotos.skipMessage" : "rejectedPhotos.message")}
      actions={
        <>
          <Button
            label={t("rejectedPhotos.retake", { count })}
            icon="camera"
            onPress={retakePhotos}
          />
          {skippableSlot && (
            <Button
              label={t(`rejectedPhotos.skip.${skippableSlot}`)}
              variant="ghost"
              size="compact"
              onPress={() => skipPhoto(skippableSlot)}
            />
          )}
        </>
      }
    >
      <RowGroup>
        {rejectedSlots.map((slot) => (
          <RejectedPhotoRow key={slot} slot={slot} photo={photos[slot]} />
        ))}
      </RowGroup>
    </FailureLayout>
  );
}
