import type { ReactElement } from "react";

import { Text } from "@/components/ui";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

/** Says, under a SearchField, why no search is running. */
export function SearchHint({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="secondary" color="muted" className="px-4">
      {message}
    </Text>
  );
}
