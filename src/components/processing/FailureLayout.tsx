import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionBar, Screen } from "@/components/app";
import { StepHeader } from "@/components/questionnaire/StepHeader";
import { IconDisc, type IconName, Pill, Text } from "@/components/ui";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";
import { useIsShortScreen } from "@/hooks/ui/useIsShortScreen";
import type { Tone } from "@/tokens/tones";

interface FailureLayoutProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** False only when another report has used the allowance. */
  isAllowanceIntact?: boolean;
  actions: ReactNode;
  children?: ReactNode;
}

export function FailureLayout({
  icon,
  tone,
  title,
  message,
  isAllowanceIntact = true,
  actions,
  children,
}: FailureLayoutProps): ReactElement {
  const { t } = useTranslation("processing");
  const isShortScreen = useIsShortScreen();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen
      header={<StepHeader />}
      footer={<ActionBar>{actions}</ActionBar>}
      contentClassName="justify-center gap-5 pt-0"
    >
      <View className="items-center gap-2">
        <IconDisc
          icon={icon}
          tone={tone}
          size={isShortScreen ? "large" : "hero"}
          className={isShortScreen ? undefined : "mb-2"}
        />
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="max-w-80 text-center">
          {message}
        </Text>
        {isAllowanceIntact && (
          <Pill
            tone="brand"
            icon="check"
            label={t("allowanceIntact")}
            className="mt-2 self-center"
          />
        )}
      </View>
      {children}
    </Screen>
  );
}
