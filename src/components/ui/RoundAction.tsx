import type { ReactElement } from "react";

import { IconDisc } from "./IconDisc";
import type { IconName } from "./iconSymbols";
import { Surface, type SurfaceProps } from "./Surface";
import { Text } from "./Text";

interface RoundActionProps extends SurfaceProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A tinted disc above its label. Actions in a row share its width equally. */
export function RoundAction({ icon, label, ...surfaceProps }: RoundActionProps): ReactElement {
  return (
    <Surface className="flex-1 items-center gap-2" {...surfaceProps}>
      <IconDisc icon={icon} size="large" />
      <Text variant="secondary" className="text-center font-medium">
        {label}
      </Text>
    </Surface>
  );
}
