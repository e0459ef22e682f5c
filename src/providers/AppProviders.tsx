import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { i18n } from "@/i18n/i18n";
import { type Services, ServicesContext } from "@/services/services";

import { AppearanceProvider } from "./AppearanceProvider";
import { QueryProvider } from "./QueryProvider";
import { SessionProvider } from "./SessionProvider";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppearanceProvider>
              <QueryProvider>
                <SessionProvider>{children}</SessionProvider>
              </QueryProvider>
            </AppearanceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
