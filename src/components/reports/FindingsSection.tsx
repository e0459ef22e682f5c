import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RailedRow, RowGroup, SectionHeading, Text } from "@/components/ui";

export function FindingsSection({ findings }: { findings: string[] }): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <>
      <SectionHeading title={t("findingsTitle")} />
      <RowGroup isDashed>
        {findings.map((finding) => (
          <RailedRow key={finding} className="py-3.5">
            <Text>{finding}</Text>
          </RailedRow>
        ))}
      </RowGroup>
    </>
  );
}
