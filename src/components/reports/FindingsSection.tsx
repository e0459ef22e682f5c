import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RailedRow, RowGroup, SectionHeading, Text } from "@/components/ui";

const SENTENCE_BOUNDARY_PATTERN = /(?<=\.) /;

/** Emphasizes the first sentence, which is the observation. Any others are advice. */
function Finding({ finding }: { finding: string }): ReactElement {
  const [observation, ...adviceSentences] = finding.split(SENTENCE_BOUNDARY_PATTERN);
  return (
    <RailedRow className="py-3.5">
      <Text>
        <Text className="font-medium">{observation}</Text>
        {adviceSentences.map((sentence) => (
          <Text key={sentence} color="muted">{` ${sentence}`}</Text>
        ))}
      </Text>
    </RailedRow>
  );
}

export function FindingsSection({ findings }: { findings: string[] }): ReactElement {
  const { t } = useTranslation("reports");
  return (
    <>
      <SectionHeading title={t("findingsTitle")} />
      <RowGroup isDashed>
        {findings.map((finding) => (
          <Finding key={finding} finding={finding} />
        ))}
      </RowGroup>
    </>
  );
}
