import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { about } from "./resources/about";
import { auth } from "./resources/auth";
import { bookings } from "./resources/bookings";
import { capture } from "./resources/capture";
import { common } from "./resources/common";
import { errors } from "./resources/errors";
import { home } from "./resources/home";
import { matches } from "./resources/matches";
import { more } from "./resources/more";
import { practices } from "./resources/practices";
import { processing } from "./resources/processing";
import { profile } from "./resources/profile";
import { questionnaire } from "./resources/questionnaire";
import { reports } from "./resources/reports";
import { urgentHelp } from "./resources/urgentHelp";

const englishResources = {
  about,
  auth,
  bookings,
  capture,
  common,
  errors,
  home,
  matches,
  more,
  practices,
  processing,
  profile,
  questionnaire,
  reports,
  urgentHelp,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: englishResources },
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text. Code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
});
