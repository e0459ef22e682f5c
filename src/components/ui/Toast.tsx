import type { ReactElement } from "react";

import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface ToastProps {
  message: string;
  kind: "success" | "error";
}

export function Toast({ message, kind }: ToastProps): ReactElement {
  useAnnouncement(message);
  return (
    <Card
      className="flex-row items-center gap-3 py-3.5"
      style={{ boxShadow: "0 6px 20px rgba(0, 0, 0, 0.16)" }}
    >
      {kind === "success" ? (
        <Icon name="checkCircleFilled" color="brand" />
      ) : (
        <Icon name="alert" color="concern" />
      )}
      <Text role="alert" variant="secondary" className="flex-1 font-medium">
        {message}
      </Text>
    </Card>
  );
}
