import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import type { CameraPermission } from "@/services/camera";
import { useServices } from "@/services/services";

interface CameraPermissionControls {
  /** Undefined while it is being read. */
  permission: CameraPermission | undefined;
  isRequesting: boolean;
  requestPermission: (options?: { onSettled: (permission?: CameraPermission) => void }) => void;
}

/** Reads the permission again on each return to the foreground, as Settings may have changed it. */
export function useCameraPermission(): CameraPermissionControls {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () => camera.getPermission(),
    networkMode: "always",
    staleTime: 0,
    gcTime: 0,
  });
  const request = useMutation({
    mutationFn: () => camera.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(queryKeys.cameraPermission, permission),
  });
  return {
    permission: query.isError ? "undetermined" : query.data,
    isRequesting: request.isPending,
    requestPermission: (options) => request.mutate(undefined, options),
  };
}
