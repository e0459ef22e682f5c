import "./browserPreview.css";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { AppRoot } from "@/AppRoot";

import { devServices } from "./devServices";
import { TestLoginSheet } from "./signIn/TestLoginSheet";

function DevApp(): ReactElement {
  return (
    <AppRoot services={devServices}>
      <TestLoginSheet />
    </AppRoot>
  );
}

registerRootComponent(DevApp);
