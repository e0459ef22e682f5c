import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import Svg, { G, Text as SvgText } from "react-native-svg";

import type { ToothEntry } from "@/api/generated";
import {
  convertToMapPoint,
  DIRECTION_LABELS,
  findNearestTooth,
  getNumberLabelCenter,
  MAP_HEIGHT,
  MAP_VIEW_BOX,
  MAP_WIDTH,
} from "@/helpers/teeth/mapGeometry";
import { drawSelectedTooth, drawToothMap } from "@/helpers/teeth/toothDrawing";
import { formatStatusCount } from "@/helpers/teeth/toothLabels";
import { countToothStatuses } from "@/helpers/teeth/toothStatus";
import { useColors } from "@/hooks/ui/useColors";

import { Paths } from "./Paths";

const FONT_SIZE = 12;
const BASELINE_OFFSET = 4;

function MapLabels({ toothMap }: { toothMap: ToothEntry[] }): ReactElement {
  const { t } = useTranslation("reports");
  const colors = useColors();
  return (
    <G fill={colors.muted} fontSize={FONT_SIZE} textAnchor="middle">
      {DIRECTION_LABELS.map(({ direction, x, y }) => (
        <SvgText key={direction} x={x} y={y + BASELINE_OFFSET} fontWeight="500">
          {t(`map.directions.${direction}`)}
        </SvgText>
      ))}
      {toothMap.map(({ fdi, level }) => {
        const { x, y } = getNumberLabelCenter(fdi);
        const emphasis = level !== "none" && { fill: colors[level], fontWeight: "700" };
        return (
          <SvgText key={fdi} x={x} y={y + BASELINE_OFFSET} {...emphasis}>
            {fdi}
          </SvgText>
        );
      })}
    </G>
  );
}

interface ToothMapProps {
  toothMap: ToothEntry[];
  selectedTooth: ToothEntry | undefined;
  onSelect: (fdi: number) => void;
}

/** Crowns are smaller than a fingertip, so the whole map is one target that picks the nearest. */
export function ToothMap({ toothMap, selectedTooth, onSelect }: ToothMapProps): ReactElement {
  const { t } = useTranslation("reports");
  const colors = useColors();
  const viewSize = useRef({ width: MAP_WIDTH, height: MAP_HEIGHT });
  const touchStart = useRef({ x: 0, y: 0 });
  const summary = countToothStatuses(toothMap).map(formatStatusCount).join(", ");

  return (
    <Pressable
      role="img"
      aria-label={t("map.label", { summary })}
      className="w-full"
      // "box-only" makes locationX and locationY relative to this view, not to an SVG child.
      style={{ aspectRatio: MAP_WIDTH / MAP_HEIGHT, pointerEvents: "box-only" }}
      onLayout={({ nativeEvent }) => {
        viewSize.current = nativeEvent.layout;
      }}
      onPressIn={({ nativeEvent }) => {
        touchStart.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      }}
      onPress={() =>
        onSelect(findNearestTooth(convertToMapPoint(touchStart.current, viewSize.current)))
      }
    >
      <Svg width="100%" height="100%" viewBox={MAP_VIEW_BOX}>
        <Paths paths={drawToothMap(toothMap, colors)} />
        {selectedTooth && <Paths paths={drawSelectedTooth(selectedTooth, colors)} />}
        <MapLabels toothMap={toothMap} />
      </Svg>
    </Pressable>
  );
}
