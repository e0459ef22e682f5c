import { type ReactElement, type RefObject, useEffect, useRef } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";

import { Chip, SectionHeading, TextField } from "@/components/ui";
import { NOTE_MAX_LENGTH } from "@/helpers/bookings/requestFormSchema";
import { toggleSentence } from "@/helpers/bookings/toggleSentence";
import type { RequestFormControl } from "@/hooks/bookings/useRequestForm";

const PHRASE_KEYS = ["mornings", "afternoons", "evenings", "weekends", "soonest"] as const;

interface NoteFieldProps {
  control: RequestFormControl;
  scrollRef: RefObject<ScrollView | null>;
}

/** The note with its quick phrases. It must be a direct child of Screen, which `scrollRef` scrolls. */
export function NoteField({ control, scrollRef }: NoteFieldProps): ReactElement {
  const { t } = useTranslation("bookings", { keyPrefix: "form" });
  const {
    field: { value: note, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name: "note" });
  const inputOffsetRef = useRef(0);

  // The system keeps at most the caret above the keyboard, not the whole input and its counter.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      scrollRef.current?.scrollTo({ y: inputOffsetRef.current });
    });
    return () => subscription.remove();
  }, [scrollRef]);

  function getErrorText(): string | undefined {
    if (note.length > NOTE_MAX_LENGTH) return t("noteTooLong", { count: NOTE_MAX_LENGTH });
    return fieldState.error && t("noteInvalid");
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
      <View
        onLayout={({ nativeEvent }) => (inputOffsetRef.current = nativeEvent.layout.y)}
        className="-mt-2 pt-2"
      >
        <TextField
          ref={ref}
          multiline
          isLabelHidden
          label={t("noteLabel")}
          placeholder={t("notePlaceholder")}
          hint={t("noteHint")}
          characterLimit={NOTE_MAX_LENGTH}
          error={getErrorText()}
          value={note}
          onChangeText={onChange}
          onBlur={onBlur}
        />
      </View>
    </>
  );
}
