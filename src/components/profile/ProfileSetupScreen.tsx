import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";

import type { Account } from "@/api/generated";
import { Screen, ScreenTitle, SubmitBar } from "@/components/app";
import { Logo } from "@/components/app/Logo";
import { Button } from "@/components/ui";
import { useAccount } from "@/hooks/account/useAccount";
import { useProfileForm } from "@/hooks/account/useProfileForm";
import { useSignOut } from "@/hooks/auth/useSignOut";

import { ProfileFields } from "./ProfileFields";

function ProfileSetupForm({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const { form, submitProfile, isSaving, saveError } = useProfileForm(account);
  const signOut = useSignOut();
  const scrollRef = useRef<ScrollView>(null);

  // An invalid text field scrolls into view by taking focus, which a checkbox cannot.
  const { errors, submitCount } = form.formState;
  const isOnlyConsentMissing = Object.keys(errors).join() === "hasHealthDataConsent";
  useEffect(() => {
    if (isOnlyConsentMissing) scrollRef.current?.scrollToEnd();
  }, [isOnlyConsentMissing, submitCount]);

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <SubmitBar
          label={t("common:actions.continue")}
          onSubmit={submitProfile}
          isBusy={isSaving}
          error={saveError}
          offlineMessage={t("offline")}
        />
      }
    >
      <View className="pt-2">
        <Logo size={48} />
      </View>
      <ScreenTitle
        title={t("setup.title")}
        description={t("setup.description")}
        className="pb-2 pt-0"
      />
      <ProfileFields form={form} isConsentRequired />
      <Button label={t("setup.switchAccount")} variant="ghost" size="compact" onPress={signOut} />
    </Screen>
  );
}

/** The route's guard opens only once the account is loaded, and closes when it is saved. */
export function ProfileSetupScreen(): ReactElement | null {
  const { data: account } = useAccount();
  return account ? <ProfileSetupForm account={account} /> : null;
}
