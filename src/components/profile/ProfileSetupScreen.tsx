import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Account } from "@/api/generated";
import { Screen, ScreenTitle, SubmitBar } from "@/components/app";
import { Logo } from "@/components/app/Logo";
import { Button } from "@/components/ui";
import { useAccount } from "@/hooks/account/useAccount";
import { useProfileForm } from "@/hooks/account/useProfileForm";
import { useSignOut } from "@/hooks/auth/useSignOut";
import { useConsentErrorScroll } from "@/hooks/ui/useConsentErrorScroll";

import { ProfileFields } from "./ProfileFields";

function ProfileSetupForm({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(["profile", "common"]);
  const { form, submitProfile, isSaving, saveError } = useProfileForm(account);
  const signOut = useSignOut();
  const scrollRef = useConsentErrorScroll(form.control, "hasHealthDataConsent");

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
