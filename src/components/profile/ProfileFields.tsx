import { type ReactElement, useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Checkbox, Notice, TextField } from "@/components/ui";
import { type DateFields, getAgeGroup } from "@/helpers/profile/dateOfBirth";
import {
  validateDateOfBirth,
  validateDisplayName,
  validateEmail,
} from "@/helpers/profile/profileForm";
import type { ProfileForm } from "@/hooks/account/useProfileForm";

import { DateOfBirthField } from "./DateOfBirthField";

interface ProfileFieldsProps {
  form: ProfileForm;
  /** Consent is required to complete a profile, and can be withdrawn afterwards. */
  isConsentRequired?: boolean;
}

export function ProfileFields({ form, isConsentRequired }: ProfileFieldsProps): ReactElement {
  const { control, getValues, setFocus, setValue } = form;
  const { t } = useTranslation("profile");
  // The group of the last valid date, so that a half-typed date does not withdraw consent.
  const [ageGroup, setAgeGroup] = useState(() => getAgeGroup(getValues("dateOfBirth")) ?? "adult");

  function updateAgeGroup(fields: DateFields): void {
    const nextAgeGroup = getAgeGroup(fields) ?? ageGroup;
    // Each age group has its own consent statement.
    if (nextAgeGroup !== ageGroup) setValue("hasHealthDataConsent", false);
    setAgeGroup(nextAgeGroup);
  }

  return (
    <View className="gap-4">
      <Controller
        control={control}
        name="displayName"
        rules={{ validate: validateDisplayName }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t("name.label")}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("dateOfBirth")}
          />
        )}
      />
      <Controller
        control={control}
        name="dateOfBirth"
        rules={{ validate: validateDateOfBirth }}
        render={({ field, fieldState }) => (
          <DateOfBirthField
            ref={field.ref}
            value={field.value}
            onChange={(fields) => {
              field.onChange(fields);
              updateAgeGroup(fields);
            }}
            error={fieldState.error?.message}
          />
        )}
      />
      {ageGroup !== "adult" && (
        <Notice
          isAlert
          icon="cameraOff"
          title={t("minorNote.title")}
          message={t("minorNote.message")}
        />
      )}
      <Controller
        control={control}
        name="email"
        rules={{ validate: validateEmail }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t("email.label")}
            hint={t("email.hint")}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            keyboardType="email-address"
            returnKeyType="done"
          />
        )}
      />
      <Controller
        control={control}
        name="hasHealthDataConsent"
        rules={{ required: isConsentRequired && t("errors.consentMissing") }}
        render={({ field, fieldState }) => (
          <Card className={fieldState.error ? "border-concern pt-1.5" : "py-1.5"}>
            <Checkbox
              label={t(`consent.${ageGroup}`)}
              isChecked={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          </Card>
        )}
      />
    </View>
  );
}
