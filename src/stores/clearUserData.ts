import { clearQueryCache } from "@/api/queryPersistence";
import type { Services } from "@/services/services";

import { deleteDraft } from "./reportDraftStore";
import { setLastPlace } from "./lastPlaceStore";
import { dismissToast } from "./toastStore";

/** Removes everything on this device that belongs to a user. One failure skips no other step. */
export async function clearUserData(services: Services): Promise<void> {
  dismissToast();
  setLastPlace(null);
  await Promise.allSettled([
    // Every per-user store and file directory is listed here.
    services.sessionTokenStorage.deleteToken(),
    clearQueryCache(),
    deleteDraft(services.photoFiles),
    services.pdfSharer.deletePdfs(),
  ]);
}
