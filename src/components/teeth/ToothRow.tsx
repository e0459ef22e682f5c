import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ToothEntry } from "@/api/generated";
import { Row } from "@/components/ui";
import { getToothName } from "@/helpers/teeth/toothLabels";
import { getToothStatus } from "@/helpers/teeth/toothStatus";

import { ToothIcon } from "./ToothIcon";

interface ToothRowProps {
  tooth: ToothEntry;
  onSelect: (fdi: number) => void;
}

export function ToothRow({ tooth, onSelect }: ToothRowProps): ReactElement {
  const { t } = useTranslation("reports");
  const { fdi } = tooth;
  const status = getToothStatus(tooth);
  return (
    <Row
      leading={<ToothIcon fdi={fdi} status={status} size={40} />}
      title={getToothName(fdi)}
      description={t("tooth.rowDescription", { fdi, status: t(`status.${status}`) })}
      onPress={() => onSelect(fdi)}
    />
  );
}
