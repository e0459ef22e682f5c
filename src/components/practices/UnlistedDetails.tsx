import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Practice } from "@/api/generated";
import { IconDisc, Row, RowGroup, SectionHeading } from "@/components/ui";

export function UnlistedDetails({ practice }: { practice: Practice }): ReactElement | null {
  const { t } = useTranslation("practices", { keyPrefix: "unlisted" });
  const details = [
    { key: "hours", icon: "clock", isKnown: practice.hours.length > 0 },
    { key: "treatments", icon: "tooth", isKnown: practice.treatments.length > 0 },
    { key: "nhs", icon: "shieldHealth", isKnown: practice.nhsAccepting !== null },
  ] as const;
  const unlistedDetails = details.filter(({ isKnown }) => !isKnown);

  if (unlistedDetails.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("title")} />
      <RowGroup isDashed>
        {unlistedDetails.map(({ key, icon }) => (
          <Row
            key={key}
            accessible
            leading={<IconDisc icon={icon} tone="neutral" />}
            title={t(`${key}.title`)}
            description={t(`${key}.description`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
