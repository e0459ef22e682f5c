import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { AppRoot } from "@/AppRoot";
import { getAppConfig } from "@/services/appConfig";
import { createPhoneServices } from "@/services/phoneServices";

const services = createPhoneServices(getAppConfig());

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
