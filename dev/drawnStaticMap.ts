import { buildMapQuery, type StaticMap } from "@/services/staticMap";

import { standInUrl } from "./devConfig";

/** Requests an invented street plan from the dev server, which needs no key. */
export const drawnStaticMap: StaticMap = {
  getImageSource: (view) => ({ uri: `${standInUrl}/staticmap?${buildMapQuery(view)}` }),
};
