import type { ReactElement } from "react";

import type { ToothEntry } from "@/api/generated";
import { RowGroup } from "@/components/ui";
import { getQuadrantName } from "@/helpers/teeth/toothLabels";
import { FDI_NUMBERS } from "@/helpers/teeth/toothNumbering";
import { useToothSelection } from "@/hooks/teeth/useToothSelection";

import { ToothRow } from "./ToothRow";
import { ToothSheet } from "./ToothSheet";

/** The tooth map as rows by quadrant, in the clockwise order that the sheet's Next follows. */
export function ToothList({ toothMap }: { toothMap: ToothEntry[] }): ReactElement {
  const { selectedTooth, selectTooth, clearSelection } = useToothSelection(toothMap);
  const teeth = FDI_NUMBERS.flatMap((fdi) => toothMap.filter((tooth) => tooth.fdi === fdi));
  const quadrantNames = new Set(teeth.map(({ fdi }) => getQuadrantName(fdi)));
  return (
    <>
      {[...quadrantNames].map((quadrantName) => (
        <RowGroup key={quadrantName} title={quadrantName}>
          {teeth
            .filter(({ fdi }) => getQuadrantName(fdi) === quadrantName)
            .map((tooth) => (
              <ToothRow key={tooth.fdi} tooth={tooth} onSelect={selectTooth} />
            ))}
        </RowGroup>
      ))}
      {selectedTooth && (
        <ToothSheet tooth={selectedTooth} onSelect={selectTooth} onClose={clearSelection} />
      )}
    </>
  );
}
