import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import type { PathAttributes } from "@/helpers/teeth/toothDrawing";

export function Paths({ paths }: { paths: PathAttributes[] }): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {paths.map((attributes, index) => (
        <Path key={index} {...attributes} />
      ))}
    </G>
  );
}
