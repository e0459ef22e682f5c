import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, use, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Pressable, View, type ViewProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ColorSchemeContext, ThemeScope } from "@/providers/ThemeScope";
import { MOTION_DURATION_MS, PAGE_MARGIN } from "@/tokens/scales";

import { Text } from "./Text";

const BACKDROP_MIN_HEIGHT = 44;
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS.long };

function SheetBackground({ style }: Pick<ViewProps, "style">): ReactElement {
  return <View className="pointer-events-none rounded-t-3xl bg-card" style={style} />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-4 pt-2">
      <View className="h-1 w-10 rounded-full bg-outline opacity-50" />
    </View>
  );
}

interface SheetProps {
  isOpen: boolean;
  /** Called on a drag down, a backdrop press, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
  title: string;
  /** Keeps `title` as the accessible name only, for content with its own heading. */
  isTitleHidden?: boolean;
  isDismissible?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet that fits its content and scrolls when that exceeds the screen. */
export function Sheet({
  isOpen,
  onClose,
  title,
  isTitleHidden = false,
  isDismissible = true,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const scheme = use(ColorSchemeContext);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  function requestClose(): void {
    if (isDismissible) onClose();
  }

  // Modal confines screen readers to the sheet and receives Android Back; BottomSheet does neither.
  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={requestClose}>
        <ThemeScope scheme={scheme}>
          <Pressable
            role="button"
            aria-label={t("actions.dismiss")}
            onPress={requestClose}
            className="absolute inset-0 bg-black/60"
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            enablePanDownToClose={isDismissible}
            topInset={insets.top + BACKDROP_MIN_HEIGHT}
            onClose={onClose}
          >
            <BottomSheetScrollView tabIndex={0}>
              <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + PAGE_MARGIN }}>
                {!isTitleHidden && (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                )}
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
