import { AUTH_RETURN_URL } from "@/helpers/auth/authReturnUrl";

/** Android also delivers the OAuth return URL to the router; null keeps the current route. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(AUTH_RETURN_URL) ? null : path;
}
