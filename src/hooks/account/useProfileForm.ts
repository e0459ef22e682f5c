import { useForm, type UseFormReturn } from "react-hook-form";

import type { Account } from "@/api/generated";
import {
  getFormValues,
  getProfileInput,
  type ProfileFormValues,
} from "@/helpers/profile/profileForm";

import { useUpdateProfile } from "./useUpdateProfile";

export type ProfileForm = UseFormReturn<ProfileFormValues>;

interface ProfileFormState {
  form: ProfileForm;
  submitProfile: () => void;
  isSaving: boolean;
  saveError: Error | null;
}

export function useProfileForm(account: Account, onSaved?: () => void): ProfileFormState {
  const updateProfile = useUpdateProfile();
  const form = useForm({ defaultValues: getFormValues(account) });

  function saveProfile(values: ProfileFormValues): void {
    updateProfile.mutate(getProfileInput(values), {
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
