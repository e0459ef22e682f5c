import { type RefObject, useEffect, useRef } from "react";
import { type Control, type FieldPath, type FieldValues, useFormState } from "react-hook-form";
import type { ScrollView } from "react-native";

/**
 * Scrolls to the checkbox at the end of a form when `checkboxName` is its only invalid field. A text
 * field scrolls into view by taking focus, which a checkbox cannot. Returns Screen's `scrollRef`.
 */
export function useConsentErrorScroll<Values extends FieldValues>(
  control: Control<Values>,
  checkboxName: FieldPath<Values>,
): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const { errors, submitCount } = useFormState({ control });
  const isOnlyError = Object.keys(errors).join() === checkboxName;

  useEffect(() => {
    if (isOnlyError) scrollRef.current?.scrollToEnd();
  }, [isOnlyError, submitCount]);

  return scrollRef;
}
