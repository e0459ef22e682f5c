import type { ComponentProps, ReactElement } from "react";

import { Text } from "@/components/ui";
import { splitSearchMatches } from "@/helpers/search/splitSearchMatches";

interface HighlightedTextProps extends Pick<ComponentProps<typeof Text>, "variant" | "color"> {
  text: string;
  searchText: string;
}

export function HighlightedText({
  text,
  searchText,
  variant,
  color,
}: HighlightedTextProps): ReactElement {
  return (
    <Text variant={variant} color={color}>
      {splitSearchMatches(text, searchText).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} variant={variant} color="brand" className="font-semibold">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
