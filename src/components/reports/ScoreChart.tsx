import dayjs from "dayjs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text as SvgText,
} from "react-native-svg";

import type { ReadyReport } from "@/api/generated";
import { Text } from "@/components/ui";
import { formatLongDate } from "@/helpers/dates/formatDate";
import { TIMEFRAME_TONES } from "@/helpers/reports/reportSummary";
import {
  BASELINE_Y,
  CHART_HEIGHT,
  type ChartPoint,
  getChartPoints,
  getChartSegments,
  getScoreY,
} from "@/helpers/reports/scoreChart";
import { useColors } from "@/hooks/ui/useColors";
import { TONES } from "@/tokens/tones";

const GRID_LINE_YS = [0, 50, 100].map(getScoreY);

function Marker({ point: { report, x, y, labelY } }: { point: ChartPoint }): ReactElement {
  const colors = useColors();
  const fill = colors[TONES[TIMEFRAME_TONES[report.visitTimeframe]].graphic];
  return (
    <>
      <Circle cx={x} cy={y} r={6} fill={fill} stroke={colors.card} strokeWidth={2.5} />
      <SvgText
        x={x}
        y={labelY}
        fill={colors.foreground}
        fontSize={13}
        fontWeight="700"
        textAnchor="middle"
      >
        {report.score}
      </SvgText>
    </>
  );
}

function MonthLabels({ points }: { points: ChartPoint[] }): ReactElement {
  const months = points.map(({ report }) => dayjs(report.periodMonth));
  return (
    <View className="flex-row">
      {months.map((month, index) => (
        <Text
          key={month.valueOf()}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {month.format(month.year() === months[index - 1]?.year() ? "MMM" : "MMM\nYYYY")}
        </Text>
      ))}
    </View>
  );
}

/** A line chart of the latest scores. `reports` is newest first. */
export function ScoreChart({ reports }: { reports: ReadyReport[] }): ReactElement {
  const { t } = useTranslation("reports");
  const { brandGraphic, divider } = useColors();
  const [width, setWidth] = useState(0);
  const points = getChartPoints(reports, width);
  const segments = getChartSegments(points);
  const linePaths = segments.map(({ start, end }) => `M${start.x} ${start.y}L${end.x} ${end.y}`);
  const areaPaths = segments.map(
    ({ start }, index) => `${linePaths[index]}V${BASELINE_Y}H${start.x}z`,
  );
  const scores = points
    .map(({ report }) =>
      t("chart.score", { score: report.score, date: formatLongDate(report.readyAt) }),
    )
    .join(", ");

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t("chart.label", { scores })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={CHART_HEIGHT}>
          <Defs>
            <LinearGradient id="scoreArea" x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={brandGraphic} stopOpacity={0.28} />
              <Stop offset={1} stopColor={brandGraphic} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {GRID_LINE_YS.map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={divider} strokeDasharray="4 3" />
          ))}
          <Path d={areaPaths.join("")} fill="url(#scoreArea)" />
          <Path d={linePaths.join("")} fill="none" stroke={brandGraphic} strokeWidth={3} />
          {points.map((point) => (
            <Marker key={point.report.id} point={point} />
          ))}
        </Svg>
        <MonthLabels points={points} />
      </View>
      {segments.length < points.length - 1 && (
        <Text variant="caption" color="muted" className="mt-2">
          {t("chart.gapNote")}
        </Text>
      )}
    </>
  );
}
