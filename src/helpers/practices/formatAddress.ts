import type { Practice } from "@/api/generated";

export type Address = Pick<Practice, "addressLines" | "postcode">;

/** "12 Park Square, Leeds, LS1 4AP" */
export function formatAddress({ addressLines, postcode }: Address): string {
  return [...addressLines, postcode].join(", ");
}

/** Like formatAddress, with a no-break space that keeps the postcode on one line. */
export function formatDisplayAddress({ addressLines, postcode }: Address): string {
  return formatAddress({ addressLines, postcode: postcode.replace(" ", "\u00a0") });
}
