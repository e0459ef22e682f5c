import type { ReactElement } from "react";
import { twMerge } from "tailwind-merge";

import { Surface, type SurfaceProps } from "./Surface";

export function Card({ className, ...surfaceProps }: SurfaceProps): ReactElement {
  return (
    <Surface
      className={twMerge("rounded-xl border border-divider bg-card p-4", className)}
      {...surfaceProps}
    />
  );
}
