import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Button, IconButton, type IconName, Sheet, Text } from "@/components/ui";
import type { CameraSession } from "@/hooks/capture/useCameraSession";
import type { Shutter } from "@/hooks/capture/useShutter";

import { PhotoTips } from "./PhotoTips";

interface ControlButtonProps {
  icon: IconName;
  caption: string;
  label: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function ControlButton({ caption, isOn, ...buttonProps }: ControlButtonProps): ReactElement {
  return (
    <View className="flex-1 items-center gap-1 pt-5">
      <IconButton
        role={isOn === undefined ? "button" : "switch"}
        aria-checked={isOn}
        variant={isOn ? "solid" : "soft"}
        {...buttonProps}
      />
      <Text aria-hidden variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </View>
  );
}

interface CameraControlsProps {
  session: CameraSession;
  shutter: Shutter;
}

export function CameraControls({ session, shutter }: CameraControlsProps): ReactElement {
  const { t } = useTranslation(["capture", "common"]);
  const [areTipsOpen, setAreTipsOpen] = useState(false);
  const isCountingDown = shutter.status === "countingDown";
  const isBusy = isCountingDown || shutter.status === "capturing";
  const isShutterDisabled = session.status !== "ready" || shutter.status === "capturing";

  return (
    <View className="min-h-24 flex-row items-center">
      <ControlButton
        icon="timer"
        caption={t("controls.timer")}
        label={t("controls.timerLabel")}
        isOn={shutter.isTimerOn}
        isDisabled={isBusy}
        onPress={shutter.toggleTimer}
      />
      <ControlButton
        icon="torchOn"
        caption={t("controls.light")}
        label={t("controls.light")}
        isOn={session.isLightOn}
        isDisabled={isBusy}
        onPress={session.toggleLight}
      />
      <Pressable
        role="button"
        aria-label={t(isCountingDown ? "controls.cancelTimer" : "controls.shutter")}
        disabled={isShutterDisabled}
        onPress={shutter.pressShutter}
        className={twMerge(
          "mx-2 h-[76px] w-[76px] items-center justify-center rounded-full border-4 border-white active:opacity-70",
          isShutterDisabled && "opacity-40",
        )}
      >
        <View
          className={
            isCountingDown
              ? "h-7 w-7 rounded-md bg-white"
              : "h-[60px] w-[60px] rounded-full bg-white"
          }
        />
      </Pressable>
      <ControlButton
        icon="cameraSwitch"
        caption={t("controls.flip")}
        label={t(`controls.switchFrom.${session.facing}`)}
        isDisabled={isBusy}
        onPress={session.switchFacing}
      />
      <ControlButton
        icon="help"
        caption={t("controls.tips")}
        label={t("tips.title")}
        isDisabled={isBusy}
        onPress={() => setAreTipsOpen(true)}
      />
      <Sheet isOpen={areTipsOpen} onClose={() => setAreTipsOpen(false)} title={t("tips.title")}>
        <PhotoTips />
        <Button label={t("common:actions.done")} onPress={() => setAreTipsOpen(false)} />
      </Sheet>
    </View>
  );
}
