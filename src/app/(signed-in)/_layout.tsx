export { SignedInStack as default } from "@/components/app/SignedInStack";

// A deep link opens above the tabs, so Back has a destination.
export const unstable_settings = { anchor: "(tabs)" };
