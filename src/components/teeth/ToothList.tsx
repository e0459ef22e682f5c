import type { ReactElement } from "react";

import type { ToothEntry } from "@/api/generated";
import { RowGroup } from "@/components/ui";
import { getQuadrantName } from "@/helpers/teeth/toothLabels";
import { useToothSelection } from "@/hooks/teeth/useToothSelection";

import { ToothRow } from "./ToothRow";
import { ToothSheet } from "./ToothSheet";

/** The tooth map as rows, grouped by quadrant. */
export function ToothList({ toothMap }: { toothMap: ToothEntry[] }): ReactElement {
  const { selectedTooth, selectTooth, clearSelection } = useToothSelection(toothMap);
  const quadrantNames = new Set(toothMap.map(({ fdi }) => getQuadrantName(fdi)));
  return (
    <>
      {[...quadrantNames].map((quadrantName) => (
        <RowGroup key={quadrantName} title={quadrantName}>
          {toothMap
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
