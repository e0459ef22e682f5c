export { CrashScreen as ErrorBoundary } from "@/components/app/CrashScreen";
export { RootStack as default } from "@/components/app/RootStack";
