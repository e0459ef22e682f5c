import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { Account, ProfileInput } from "@/api/generated";
import { splitIsoDate } from "@/helpers/profile/dateOfBirth";
import {
  createProfileFormSchema,
  type ProfileFormValues,
} from "@/helpers/profile/profileFormSchema";

import { useUpdateProfile } from "./useUpdateProfile";

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileInput>;

interface ProfileFormState {
  form: ProfileForm;
  submitProfile: () => void;
  isSaving: boolean;
  saveError: Error | null;
}

function getFormValues(account: Account): ProfileFormValues {
  return {
    displayName: account.displayName ?? "",
    dateOfBirth: splitIsoDate(account.dateOfBirth),
    email: account.email ?? "",
    hasHealthDataConsent: account.hasHealthDataConsent,
  };
}

/** Consent is required to complete a profile, and can be withdrawn afterwards. */
export function useProfileForm(account: Account, onSaved?: () => void): ProfileFormState {
  const updateProfile = useUpdateProfile();
  const form: ProfileForm = useForm({
    defaultValues: getFormValues(account),
    resolver: standardSchemaResolver(
      createProfileFormSchema({ isConsentRequired: !account.isProfileComplete }),
    ),
  });

  function saveProfile(profile: ProfileInput): void {
    updateProfile.mutate(profile, {
      onSuccess: (savedAccount) => {
        form.reset(getFormValues(savedAccount));
        onSaved?.();
      },
    });
  }

  return {
    form,
    submitProfile: form.handleSubmit(saveProfile),
    isSaving: form.formState.isSubmitting || updateProfile.isPending,
    saveError: updateProfile.error,
  };
}
