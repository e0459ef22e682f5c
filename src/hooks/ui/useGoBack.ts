import { useRouter } from "expo-router";

import { useStartPath } from "@/hooks/auth/useStartPath";

/** Returns a function that navigates back, or to the start when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const startPath = useStartPath();
  return () => (router.canGoBack() ? router.back() : router.replace(startPath));
}
