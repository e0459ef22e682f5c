import type { ReactElement } from "react";
import { Switch as NativeSwitch } from "react-native";

import { useColors } from "@/hooks/ui/useColors";

import { Row } from "./Row";

interface SwitchProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The platform's switch at the end of a labelled row. */
export function Switch({ label, description, isOn, onChange }: SwitchProps): ReactElement {
  const colors = useColors();
  return (
    <Row
      title={label}
      description={description}
      trailing={
        <NativeSwitch
          accessibilityLabel={label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.brandGraphic }}
          thumbColor={colors.onHero}
          ios_backgroundColor={colors.outline}
          // On iOS, React Native aligns a Switch to the start of the cross axis.
          style={{ alignSelf: "center" }}
        />
      }
    />
  );
}
