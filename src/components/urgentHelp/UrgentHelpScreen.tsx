import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionBar, ExternalLinkRow, Screen, ScreenHeader } from "@/components/app";
import { BulletList, Button, Card, Icon, RowGroup, SectionHeading, Text } from "@/components/ui";
import { useOpenExternalUrl } from "@/hooks/ui/useOpenExternalUrl";

import { KnockedOutToothSteps } from "./KnockedOutToothSteps";

const NHS_111_PHONE_URL = "tel:111";
const NHS_111_ONLINE_URL = "https://111.nhs.uk";
const NATION_LINKS = [
  { nation: "scotland", url: "https://www.nhs24.scot" },
  { nation: "wales", url: "https://111.wales.nhs.uk" },
  { nation: "northernIreland", url: "https://nidirect.gov.uk/articles/seeing-dentist" },
] as const;

export function UrgentHelpScreen(): ReactElement {
  const { t } = useTranslation("urgentHelp");
  const openExternalUrl = useOpenExternalUrl();
  return (
    <Screen
      header={<ScreenHeader title={t("title")} />}
      footer={
        <ActionBar className="flex-row flex-wrap">
          <Button
            role="link"
            label={t("online")}
            variant="soft"
            trailingIcon="externalLink"
            className="grow px-3"
            onPress={() => openExternalUrl(NHS_111_ONLINE_URL)}
          />
          <Button
            label={t("call")}
            icon="phone"
            className="grow-[4]"
            onPress={() => openExternalUrl(NHS_111_PHONE_URL, t("callFailed"))}
          />
        </ActionBar>
      }
    >
      <View className="gap-3 rounded-xl bg-concern-tint p-4">
        <View className="flex-row items-center gap-2">
          <Icon name="warning" size={24} color="concern" />
          <Text role="heading" variant="heading" color="concern" className="flex-1">
            {t("emergency.title")}
          </Text>
        </View>
        <BulletList items={t("emergency.signs", { returnObjects: true })} bulletColor="concern" />
        <Text variant="secondary" color="concern" className="font-semibold">
          {t("emergency.advice")}
        </Text>
      </View>

      <Card className="gap-3">
        <Text role="heading" variant="heading">
          {t("urgent.title")}
        </Text>
        <BulletList items={t("urgent.signs", { returnObjects: true })} />
      </Card>

      <SectionHeading
        title={t("knockedOutTooth.title")}
        description={t("knockedOutTooth.description")}
      />
      <KnockedOutToothSteps />

      <SectionHeading title={t("nations.title")} />
      <RowGroup>
        {NATION_LINKS.map(({ nation, url }) => (
          <ExternalLinkRow
            key={nation}
            title={t(`nations.${nation}.title`)}
            description={t(`nations.${nation}.description`)}
            url={url}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
