import { useRouter } from "expo-router";

import type { Account } from "@/api/generated";
import { createDraft, getReportMode } from "@/helpers/questionnaire/reportDraft";
import { useAccount } from "@/hooks/account/useAccount";
import { useIsOnline } from "@/hooks/network/useIsOnline";
import { setDraft, useReportDraftStore } from "@/stores/reportDraftStore";

export type StartBlockReason = "allowance" | "consent" | "offline";

interface StartReportControls {
  blockReason: StartBlockReason | null;
  /** Opens the existing draft or begins one. Has no effect while `blockReason` is set. */
  startReport: () => void;
}

function getBlockReason(account: Account | undefined, isOnline: boolean): StartBlockReason | null {
  // Without a connection the cached allowance may belong to an earlier month.
  if (!isOnline || !account) return "offline";
  if (account.allowance.remainingCount === 0) return "allowance";
  return account.hasHealthDataConsent ? null : "consent";
}

export function useStartReport(): StartReportControls {
  const router = useRouter();
  const { data: account } = useAccount();
  const blockReason = getBlockReason(account, useIsOnline());

  function startReport(): void {
    if (blockReason !== null || !account) return;
    const draft = useReportDraftStore.getState().draft ?? createDraft(getReportMode(account));
    setDraft(draft);
    router.navigate(`/new-report/${draft.step}`);
  }

  return { blockReason, startReport };
}
