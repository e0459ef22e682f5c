import { Stack, useRouter } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { DRAFT_STEPS, getReportMode } from "@/helpers/questionnaire/reportDraft";
import { useAccount } from "@/hooks/account/useAccount";
import { ActiveDraftContext } from "@/hooks/questionnaire/useActiveDraft";
import { useStackScreenOptions } from "@/hooks/ui/useStackScreenOptions";
import { useReportDraftStore } from "@/stores/reportDraftStore";

import { ModeChangeScreen } from "./ModeChangeScreen";

/**
 * Admits only the route of the draft's step, so the screens navigate by changing `step`, and no
 * link can open the camera for an under-18.
 */
export function NewReportStack(): ReactElement | null {
  const router = useRouter();
  const screenOptions = useStackScreenOptions();
  const draft = useReportDraftStore((state) => state.draft);
  const { data: account } = useAccount();

  useEffect(() => {
    if (!draft) router.dismissTo("/");
  }, [draft, router]);

  if (!draft) return null;
  const mode = account ? getReportMode(account) : draft.mode;
  if (mode !== draft.mode) return <ModeChangeScreen mode={mode} />;
  return (
    <ActiveDraftContext value={draft}>
      <Stack screenOptions={{ ...screenOptions, animation: "fade" }}>
        {DRAFT_STEPS.map((step) => (
          <Stack.Protected key={step} guard={step === draft.step}>
            <Stack.Screen name={step} />
          </Stack.Protected>
        ))}
      </Stack>
    </ActiveDraftContext>
  );
}
