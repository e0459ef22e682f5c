export interface Metric {
  name: string;
  value: number;
  counts: string;
  /** The lowest acceptable `value`, or null for a figure that is only quoted. */
  target: number | null;
}

/** The share of `outcomes` that are true. */
export function computeRate(name: string, target: number | null, outcomes: boolean[]): Metric {
  const successCount = outcomes.filter(Boolean).length;
  const counts = `${successCount}/${outcomes.length}`;
  return { name, value: successCount / outcomes.length, counts, target };
}

function formatTarget({ value, target }: Metric): string {
  if (target === null) return "none";
  return `${target.toFixed(2)}, ${value >= target ? "met" : "missed"}`;
}

/** Returns a Markdown table. */
export function formatMetrics(metrics: Metric[]): string {
  const rows = [
    ["Metric", "Value", "Counts", "Target"],
    ["---", "---", "---", "---"],
    ...metrics.map((metric) => [
      metric.name,
      metric.value.toFixed(3),
      metric.counts,
      formatTarget(metric),
    ]),
  ];
  return rows.map((cells) => `| ${cells.join(" | ")} |`).join("\n");
}
