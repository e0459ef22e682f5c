import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const CUE_PLAYERS = {
  selection: () => selectionAsync(),
  countdown: () => impactAsync(ImpactFeedbackStyle.Light),
  capture: () => impactAsync(ImpactFeedbackStyle.Heavy),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  success: () => notificationAsync(NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export interface Haptics {
  playCue: (cue: keyof typeof CUE_PLAYERS) => void;
}

export const phoneHaptics: Haptics = {
  // A device without a vibration motor rejects the call, and nothing depends on a cue.
  playCue: (cue) => void CUE_PLAYERS[cue]().catch(() => undefined),
};
