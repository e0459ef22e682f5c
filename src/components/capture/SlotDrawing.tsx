import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { PhotoSlot } from "@/api/generated";
import { ARCH_TOOTH_COUNT, ArchIllustration } from "@/components/teeth/ArchIllustration";
import {
  LIPS_PATH,
  SMILE_ASPECT_RATIO,
  SMILE_TEETH_PATH,
  SMILE_VIEW_BOX,
} from "@/helpers/capture/smileGeometry";
import { useColors } from "@/hooks/ui/useColors";

interface SlotDrawingProps {
  slot: PhotoSlot;
  /** `guide` is a white dashed outline for the viewfinder. */
  variant: "solid" | "guide";
}

function SmileDrawing({ variant }: Pick<SlotDrawingProps, "variant">): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="w-[90%]" style={{ aspectRatio: SMILE_ASPECT_RATIO }}>
      <Svg width="100%" height="100%" viewBox={SMILE_VIEW_BOX}>
        {variant === "guide" ? (
          <Path
            d={LIPS_PATH + SMILE_TEETH_PATH}
            fill="none"
            stroke={colors.onHero}
            strokeWidth={1.2}
            strokeDasharray="2.5 3"
            strokeLinecap="round"
          />
        ) : (
          <>
            <Path d={LIPS_PATH} fill={colors.brandGraphic} fillOpacity={0.18} />
            <Path
              d={SMILE_TEETH_PATH}
              fill={colors.tooth}
              stroke={colors.outline}
              strokeWidth={1.3}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

/** The teeth that the photo of `slot` should show. It is sized for a square parent. */
export function SlotDrawing({ slot, variant }: SlotDrawingProps): ReactElement {
  if (slot === "front") return <SmileDrawing variant={variant} />;
  return (
    <ArchIllustration
      variant={variant === "guide" ? "guide" : "processing"}
      arch={slot}
      width="80%"
      filledToothCount={ARCH_TOOTH_COUNT}
    />
  );
}
