import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Card } from "./Card";
import { Divider } from "./Divider";
import { Text } from "./Text";

interface RowGroupProps {
  title?: string;
  isDashed?: boolean;
  className?: string;
  children: ReactNode;
}

/** A card with dividers between its children. Each child sets its own vertical padding. */
export function RowGroup({ title, isDashed, className, children }: RowGroupProps): ReactElement {
  return (
    <View className={twMerge("gap-2", className)}>
      {title !== undefined && (
        <Text role="heading" variant="secondary" color="muted" className="mt-1 px-1 font-medium">
          {title}
        </Text>
      )}
      <Card className="py-0">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider isDashed={isDashed} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
