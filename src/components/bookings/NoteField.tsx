import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { findTextError } from "@/api/findTextError";
import { BookingInputSchema } from "@/api/generated/schemas.gen";
import { Chip, SectionHeading, TextField } from "@/components/ui";
import { toggleSentence } from "@/helpers/bookings/toggleSentence";
import type { RequestFormControl } from "@/hooks/bookings/useRequestForm";

const NOTE_SCHEMA = BookingInputSchema.properties.note;
const NOTE_RULES = { validate: (note: string) => findTextError(note, NOTE_SCHEMA) };
const PHRASE_KEYS = ["mornings", "afternoons", "evenings", "weekends", "soonest"] as const;

/** The note with its quick phrases. */
export function NoteField({ control }: { control: RequestFormControl }): ReactElement {
  const { t } = useTranslation("bookings", { keyPrefix: "form" });
  const {
    field: { value: note, onChange, onBlur, ref },
  } = useController({ control, name: "note", rules: NOTE_RULES });

  function getErrorText(): string | undefined {
    const textError = findTextError(note, NOTE_SCHEMA);
    if (textError === "tooLong") return t("noteTooLong", { count: NOTE_SCHEMA.maxLength });
    return textError && t("noteInvalid");
  }

  return (
    <>
      <SectionHeading title={t("noteLabel")} className="mt-2" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4 grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        {PHRASE_KEYS.map((key) => {
          const sentence = t(`phrases.${key}.sentence`);
          return (
            <Chip
              key={key}
              label={t(`phrases.${key}.label`)}
              isSelected={note.includes(sentence)}
              onPress={() => onChange(toggleSentence(note, sentence))}
            />
          );
        })}
      </ScrollView>
      <TextField
        ref={ref}
        multiline
        isLabelHidden
        label={t("noteLabel")}
        placeholder={t("notePlaceholder")}
        hint={t("noteHint")}
        characterLimit={NOTE_SCHEMA.maxLength}
        error={getErrorText()}
        value={note}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </>
  );
}
