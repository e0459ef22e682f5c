import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Practice } from "@/api/generated";
import { Button, type IconName, RoundAction } from "@/components/ui";
import { useOpenDirections } from "@/hooks/practices/useOpenDirections";
import { useIsLargeText } from "@/hooks/ui/useIsLargeText";
import { useOpenExternalUrl } from "@/hooks/ui/useOpenExternalUrl";

interface ExternalActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ExternalAction(props: ExternalActionProps): ReactElement {
  const { t } = useTranslation("practices");
  const accessibilityHint = t("page.opensOutside");
  return useIsLargeText() ? (
    <Button variant="soft" accessibilityHint={accessibilityHint} {...props} />
  ) : (
    <RoundAction accessibilityHint={accessibilityHint} {...props} />
  );
}

export function PracticeLinks({ practice }: { practice: Practice }): ReactElement {
  const { t } = useTranslation("practices");
  const openDirections = useOpenDirections(practice);
  const openExternalUrl = useOpenExternalUrl();
  const { nation, registerUrl, websiteUrl } = practice;
  return (
    <View className={useIsLargeText() ? "mt-2 gap-2" : "mt-2 flex-row gap-2"}>
      <ExternalAction icon="directions" label={t("page.directions")} onPress={openDirections} />
      {websiteUrl !== null && (
        <ExternalAction
          icon="globe"
          label={t("page.website")}
          onPress={() => openExternalUrl(websiteUrl)}
        />
      )}
      <ExternalAction
        icon="shieldCheck"
        label={t(`registers.${nation}.action`)}
        onPress={() => openExternalUrl(registerUrl)}
      />
    </View>
  );
}
