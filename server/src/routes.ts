import { accountRoutes } from "./features/account/routes.ts";
import { authRoutes } from "./features/auth/routes.ts";
import { bookingRoutes } from "./features/bookings/routes.ts";
import { feedbackRoutes } from "./features/feedback/routes.ts";
import { healthRoutes } from "./features/health/routes.ts";
import { matchRoutes } from "./features/matches/routes.ts";
import { photoRoutes } from "./features/photos/routes.ts";
import { placeRoutes } from "./features/places/routes.ts";
import { practiceRoutes } from "./features/practices/routes.ts";
import { questionnaireRoutes } from "./features/questionnaires/routes.ts";
import { reportRoutes } from "./features/reports/routes.ts";
import type { Route } from "./http/route.ts";

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...questionnaireRoutes,
  ...reportRoutes,
  ...photoRoutes,
  ...placeRoutes,
  ...matchRoutes,
  ...practiceRoutes,
  ...bookingRoutes,
  ...feedbackRoutes,
];
