import type { IconName } from "@/components/ui";
import type { ScoreChange } from "@/helpers/reports/scoreChange";
import type { Tone } from "@/tokens/tones";

export const SCORE_CHANGE_STYLES: Record<ScoreChange["direction"], { icon: IconName; tone: Tone }> =
  {
    up: { icon: "trendUp", tone: "brand" },
    down: { icon: "trendDown", tone: "watch" },
    same: { icon: "trendFlat", tone: "neutral" },
  };
