import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExternalLinkRow, Screen, ScreenHeader } from "@/components/app";
import { RowGroup, Text } from "@/components/ui";

const CREDIT_GROUPS = [
  {
    groupKey: "practices",
    links: [
      ["cqc", "https://www.cqc.org.uk/about-us/transparency/using-cqc-data"],
      [
        "scotland",
        "https://www.opendata.nhs.scot/dataset/dental-practices-and-patient-registrations",
      ],
      ["wales", "https://www.hiw.org.uk"],
      ["northernIreland", "https://bso.hscni.net"],
      ["nhs", "https://www.nhs.uk"],
    ],
  },
  {
    groupKey: "places",
    links: [
      ["ons", "https://www.ons.gov.uk/methodology/geography/licences"],
      ["geoNames", "https://www.geonames.org"],
      ["googleMaps", "https://maps.google.com/help/terms_maps/"],
    ],
  },
  {
    groupKey: "photos",
    links: [
      ["intraoralImages", "https://doi.org/10.5281/zenodo.14827784"],
      ["dentalai", "https://datasetninja.com/dentalai"],
      ["dentalMate", "https://universe.roboflow.com/dentalmate6v/intraoral-tooth-detection"],
      ["toothTypes", "https://universe.roboflow.com/dataset-ntw3s/dental_dataset_level3"],
    ],
  },
  {
    groupKey: "licences",
    links: [
      [
        "openGovernmentLicence",
        "https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/",
      ],
      ["creativeCommons", "https://creativecommons.org/licenses/by/4.0/"],
      ["googlePrivacy", "https://policies.google.com/privacy"],
    ],
  },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation("about");
  return (
    <Screen header={<ScreenHeader title={t("creditsTitle")} />}>
      <Text color="muted">{t("creditsDescription")}</Text>
      {CREDIT_GROUPS.map(({ groupKey, links }) => (
        <RowGroup key={groupKey} title={t(`creditGroups.${groupKey}`)}>
          {links.map(([creditKey, url]) => (
            <ExternalLinkRow
              key={creditKey}
              title={t(`credits.${creditKey}.title`)}
              description={t(`credits.${creditKey}.description`)}
              url={url}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
