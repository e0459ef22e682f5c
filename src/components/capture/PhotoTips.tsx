import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconDisc, Row, RowGroup } from "@/components/ui";

const TIPS = [
  { name: "light", icon: "sun" },
  { name: "distance", icon: "target" },
  { name: "assistance", icon: "person" },
] as const;

export function PhotoTips(): ReactElement {
  const { t } = useTranslation("capture");
  return (
    <RowGroup>
      {TIPS.map(({ name, icon }) => (
        <Row
          key={name}
          leading={<IconDisc icon={icon} />}
          title={t(`tips.${name}.title`)}
          description={t(`tips.${name}.description`)}
        />
      ))}
    </RowGroup>
  );
}
