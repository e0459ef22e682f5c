import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

/** Android Back dispatches GO_BACK, and the iOS swipe dispatches POP. */
const SYSTEM_BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** Calls `onBack` in place of leaving the screen on a system back gesture, unless it is undefined. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    if (SYSTEM_BACK_ACTION_TYPES.includes(action.type)) onBack?.();
    // Any other action removes the whole flow, which is a route of the parent navigator.
    else navigation.getParent()?.dispatch(action);
  });
}
