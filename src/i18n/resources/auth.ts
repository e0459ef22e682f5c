export const auth = {
  tagline: "A few questions, three photos, and a report to take to any dentist.",
  disclaimer:
    "Toothnote gives guidance, not a diagnosis, and never replaces a dentist. Photos are used only for your report and deleted within 30 days.",
  continueWith: { apple: "Continue with Apple", google: "Continue with Google" },
  signingIn: "Signing in…",
  refused: "We couldn't sign you in. Please try again.",
  offlineTitle: "You're offline.",
  offlineMessage: "Connect to the internet to sign in.",
  expiredTitle: "You've been signed out.",
  expiredMessage: "Sign in again to see your reports.",
  accountDeleted: "Your account and photos have been deleted.",
  urgentHelp: "In pain now? Urgent help",
} as const;
