import { useAccount } from "@/hooks/account/useAccount";
import { useIsSignedIn } from "@/stores/sessionStore";

/** Returns the first screen that the session may open. */
export function useStartPath(): "/welcome" | "/profile-setup" | "/" {
  const isSignedIn = useIsSignedIn();
  const { data: account } = useAccount();
  if (!isSignedIn) return "/welcome";
  return account?.isProfileComplete === false ? "/profile-setup" : "/";
}
