import { useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { Keyboard } from "react-native";

import type { Practice } from "@/api/generated";
import { queryKeys } from "@/api/queryKeys";

/** Returns a function that opens a listed practice's page, which then needs no request. */
export function useOpenPractice(reportId?: string): (practice: Practice) => void {
  const queryClient = useQueryClient();
  const router = useRouter();
  return (practice) => {
    Keyboard.dismiss();
    queryClient.setQueryData(queryKeys.practice(practice.id), practice);
    router.navigate({ pathname: "/practices/[id]", params: { id: practice.id, reportId } });
  };
}
