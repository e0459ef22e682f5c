import { useState } from "react";

import type { ToothEntry } from "@/api/generated";
import { useServices } from "@/services/services";

interface ToothSelection {
  selectedTooth: ToothEntry | undefined;
  selectTooth: (fdi: number) => void;
  clearSelection: () => void;
}

export function useToothSelection(toothMap: ToothEntry[]): ToothSelection {
  const { haptics } = useServices();
  const [selectedFdi, setSelectedFdi] = useState<number>();
  return {
    selectedTooth: toothMap.find(({ fdi }) => fdi === selectedFdi),
    selectTooth: (fdi) => {
      haptics.playCue("selection");
      setSelectedFdi(fdi);
    },
    clearSelection: () => setSelectedFdi(undefined),
  };
}
