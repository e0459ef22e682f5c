import type { ReactElement } from "react";

import { getErrorMessage } from "@/api/errorMessages";
import { Button, type IconName, Notice, Text } from "@/components/ui";
import { useIsOnline } from "@/hooks/network/useIsOnline";

import { ActionBar } from "./ActionBar";

interface SubmitBarProps {
  label: string;
  icon?: IconName;
  onSubmit: () => void;
  isBusy: boolean;
  isDisabled?: boolean;
  /** The last submission's error. */
  error: Error | null;
  /** Says why the button is disabled while offline. */
  offlineMessage: string;
}

/** The ActionBar of a form that needs a connection. */
export function SubmitBar({
  label,
  icon,
  onSubmit,
  isBusy,
  isDisabled,
  error,
  offlineMessage,
}: SubmitBarProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <ActionBar>
      {error && isOnline && <Notice isAlert tone="concern" message={getErrorMessage(error)} />}
      {!isOnline && (
        <Text variant="secondary" color="muted" className="text-center">
          {offlineMessage}
        </Text>
      )}
      <Button
        label={label}
        icon={icon}
        isBusy={isBusy}
        isDisabled={isDisabled || !isOnline}
        onPress={() => onSubmit()}
      />
    </ActionBar>
  );
}
