import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  AnimatedCircularProgress,
  CircularProgress,
  type CircularProgressProps,
} from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";
import { Circle } from "react-native-svg";

import type { ReadyReport } from "@/api/generated";
import { Text } from "@/components/ui";
import { TIMEFRAME_TONES } from "@/helpers/reports/reportSummary";
import { useColors } from "@/hooks/ui/useColors";
import { MOTION_DURATION_MS } from "@/tokens/scales";
import { TONES } from "@/tokens/tones";

const SWEEP_DEGREES = 270;
const START_DEGREES = 225;
/** The arc is open at the bottom, so it is shorter than its diameter. */
const HEIGHT_RATIO = 0.88;

const SIZES = {
  small: { diameter: 56, strokeWidth: 6, scoreClassName: "text-base" },
  medium: { diameter: 72, strokeWidth: 7, scoreClassName: "text-xl" },
  large: { diameter: 172, strokeWidth: 14, scoreClassName: "text-6xl tracking-[-2px]" },
};

interface ScoreDialProps {
  report: Pick<ReadyReport, "score" | "visitTimeframe">;
  /** The large dial fills once when it mounts. */
  size: keyof typeof SIZES;
}

export function ScoreDial({
  report: { score, visitTimeframe },
  size,
}: ScoreDialProps): ReactElement {
  const { t } = useTranslation("reports");
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { diameter, strokeWidth, scoreClassName } = SIZES[size];
  const tintColor = colors[TONES[TIMEFRAME_TONES[visitTimeframe]].graphic];
  const trackColor = colors.divider;
  const radius = diameter / 2;
  const startCap = { cx: radius, cy: strokeWidth / 2, r: strokeWidth / 2 };

  const arcProps: CircularProgressProps = {
    fill: score,
    size: diameter,
    width: strokeWidth,
    arcSweepAngle: SWEEP_DEGREES,
    rotation: START_DEGREES,
    tintColor,
    backgroundColor: trackColor,
    // Android distorts lineCap="round" at some angles, so circles round the ends.
    renderCap: ({ center }) => (
      <>
        <Circle
          {...startCap}
          fill={trackColor}
          transform={`rotate(${SWEEP_DEGREES} ${radius} ${radius})`}
        />
        <Circle {...startCap} fill={score > 0 ? tintColor : trackColor} />
        {score > 0 && <Circle cx={center.x} cy={center.y} r={startCap.r} fill={tintColor} />}
      </>
    ),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t("score.label", { score })}
      style={{ width: diameter, height: diameter * HEIGHT_RATIO }}
    >
      {size === "large" && !isMotionReduced ? (
        <AnimatedCircularProgress {...arcProps} duration={MOTION_DURATION_MS.long} />
      ) : (
        <CircularProgress {...arcProps} />
      )}
      <View className="absolute top-0 aspect-square w-full items-center justify-center">
        <Text maxFontSizeMultiplier={1.15} className={`font-bold ${scoreClassName}`}>
          {score}
        </Text>
        {size === "large" && (
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.4} className="-mt-1">
            {t("score.outOf")}
          </Text>
        )}
      </View>
    </View>
  );
}
