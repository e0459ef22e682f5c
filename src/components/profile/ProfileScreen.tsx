import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import type { Account } from "@/api/generated";
import { QueryState, Screen, ScreenHeader, SubmitBar, UnsavedChangesGuard } from "@/components/app";
import { Notice, Text } from "@/components/ui";
import { useAccount } from "@/hooks/account/useAccount";
import { useProfileForm } from "@/hooks/account/useProfileForm";
import { showToast } from "@/stores/toastStore";

import { Avatar } from "./Avatar";
import { ProfileFields } from "./ProfileFields";

function ProfileEditor({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation("profile");
  const { form, submitProfile, isSaving, saveError } = useProfileForm(account, () => {
    Keyboard.dismiss();
    showToast(t("saved"));
  });
  const hasConsent = useWatch({ control: form.control, name: "hasHealthDataConsent" });
  const { isDirty } = form.formState;

  return (
    <Screen
      header={<ScreenHeader title={t("title")} />}
      footer={
        <SubmitBar
          label={t("save")}
          onSubmit={submitProfile}
          isBusy={isSaving}
          isDisabled={!isDirty}
          error={saveError}
          offlineMessage={t("offline")}
        />
      }
    >
      <View className="items-center gap-2">
        <Avatar displayName={account.displayName ?? ""} />
        <Text variant="secondary" color="muted">
          {t(`signedInWith.${account.authProvider}`)}
        </Text>
      </View>
      <ProfileFields form={form} />
      {!hasConsent && <Notice isAlert tone="watch" message={t("consent.withdrawalNote")} />}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation("profile");
  const accountQuery = useAccount();
  if (accountQuery.data) return <ProfileEditor account={accountQuery.data} />;
  return (
    <Screen header={<ScreenHeader title={t("title")} />}>
      <QueryState query={accountQuery} />
    </Screen>
  );
}
